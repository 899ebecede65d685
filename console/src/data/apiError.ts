import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.array(z.string())).nullish(),
});

/** A failed API call. `message` is written for the admin. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    message: string,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null,
    readonly code: string | null = null,
    /** Messages by dotted field path. */
    readonly fieldErrors: Record<string, string[]> = {},
  ) {
    super(message);
  }
}

const UNREACHABLE_MESSAGE = 'The server can’t be reached. Check your connection and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Try again in a moment.';

export async function parseApiError(error: unknown): Promise<ApiError> {
  if (!isAxiosError<unknown>(error)) return new ApiError(UNEXPECTED_MESSAGE, null);
  if (!error.response) return new ApiError(UNREACHABLE_MESSAGE, null);

  const { data, status } = error.response;
  // A download asks for a Blob, so its error body arrives as one too.
  const isJsonBlob = data instanceof Blob && data.type === 'application/json';
  const body = errorBodySchema.safeParse(isJsonBlob ? JSON.parse(await data.text()) : data).data;
  return body
    ? new ApiError(body.message, status, body.code, body.fieldErrors ?? {})
    : new ApiError(UNEXPECTED_MESSAGE, status);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}
