import {z} from 'zod';

export const userSchema = z.object({
  id: z.string().min(1),
  email: z.string(),
  isEmailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});

export type User = z.infer<typeof userSchema>;
