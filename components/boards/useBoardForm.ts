import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import type {Board, BoardValues} from '../../models/board';
import {formatBoardLength, parseBoardLength} from '../../models/boardLength';
import {boardValuesSchema} from '../../models/validation';

const boardFormSchema = boardValuesSchema.extend({
  lengthIn: z
    .string()
    .transform(parseBoardLength)
    .pipe(boardValuesSchema.shape.lengthIn),
});

export type BoardForm = UseFormReturn<
  z.input<typeof boardFormSchema>,
  unknown,
  BoardValues
>;

/** `board` is null for a new board. */
export function useBoardForm(board: Board | null): BoardForm {
  const lengthIn = board?.lengthIn ?? null;
  return useForm({
    resolver: zodResolver(boardFormSchema),
    defaultValues: {
      name: board?.name ?? '',
      type: board?.type ?? 'shortboard',
      lengthIn: lengthIn === null ? '' : formatBoardLength(lengthIn),
    },
  });
}
