import {z} from 'zod';

const SERVER_ERROR_CODES = [
  'validation_error',
  'invalid_credentials',
  'invalid_code',
  'invalid_token',
  'account_deleted',
  'email_taken',
  'email_already_confirmed',
  'rate_limited',
  'not_found',
  'payload_too_large',
  'service_unavailable',
] as const;

/** `no_connection` and `timeout` mean that no response arrived. */
export type ApiErrorCode =
  | (typeof SERVER_ERROR_CODES)[number]
  | 'no_connection'
  | 'timeout'
  | 'unexpected_response';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.array(z.object({field: z.string()})).nullish(),
});

interface ApiErrorDetails {
  status?: number;
  serverCode?: string;
  fields?: string[];
  retryAfterS?: number;
}

export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;
  /** The body's own code, which can be one that `code` does not list. */
  readonly serverCode: string | null;
  /** The fields that a 422 names. */
  readonly fields: string[];
  readonly retryAfterS: number | null;

  constructor(
    code: ApiErrorCode,
    message: string,
    details: ApiErrorDetails = {},
  ) {
    super(message);
    this.code = code;
    this.status = details.status ?? null;
    this.serverCode = details.serverCode ?? null;
    this.fields = details.fields ?? [];
    this.retryAfterS = details.retryAfterS ?? null;
  }

  /** Whether any other request would fail in the same way. */
  get affectsEveryRequest(): boolean {
    return this.status === null
      ? this.code === 'no_connection'
      : [401, 410, 429].includes(this.status);
  }

  /** Whether the server refused the content, so that repeating the request is futile. */
  get isRefusal(): boolean {
    return (
      this.status !== null && [400, 409, 413, 415, 422].includes(this.status)
    );
  }
}

/** A body without our error format, such as a proxy's, is an `unexpected_response`. */
export function createResponseError(
  status: number,
  body: unknown,
  retryAfter?: unknown,
): ApiError {
  const {data} = errorBodySchema.safeParse(body);
  const retryAfterS = Number(retryAfter);
  return new ApiError(
    SERVER_ERROR_CODES.find(code => code === data?.code) ??
      'unexpected_response',
    data?.message ?? `the server responded with status ${status}`,
    {
      status,
      serverCode: data?.code,
      fields: data?.fields?.map(({field}) => field),
      retryAfterS: retryAfterS > 0 ? retryAfterS : undefined,
    },
  );
}
