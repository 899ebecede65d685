type ApiFailure =
  /** No connection, or no response within the timeout. */
  | { type: 'unreachable' | 'timeout' }
  /** A response that the API did not write, such as a Wi-Fi sign-in page. */
  | { type: 'unexpected_response'; status: number }
  /** The refresh token is missing or was refused. */
  | { type: 'sign_in_required'; code: string }
  | { type: 'rejected'; status: number; code: string; message: string; missingHashes: string[] };

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`API request failed: ${JSON.stringify(failure)}`);
  }
}

/** An error whose message is written for the instructor. */
export class UserFacingError extends Error {}

export function getApiFailure(error: unknown): ApiFailure | null {
  return error instanceof ApiError ? error.failure : null;
}

export function hasResponseStatus(error: unknown, status: number): boolean {
  const failure = getApiFailure(error);
  return failure?.type === 'rejected' && failure.status === status;
}

/** Returns true when the request did not get an answer from the API. */
export function isConnectionError(error: unknown): boolean {
  const type = getApiFailure(error)?.type;
  return type === 'unreachable' || type === 'timeout' || type === 'unexpected_response';
}

const SERVER_PROBLEM_MESSAGE = 'The server had a problem.';

function describeFailure(failure: ApiFailure): string {
  switch (failure.type) {
    case 'unreachable':
      return 'The server could not be reached.';
    case 'timeout':
      return 'The server took too long to answer.';
    case 'unexpected_response':
      return failure.status >= 500
        ? SERVER_PROBLEM_MESSAGE
        : 'The network answered instead of the server. This Wi-Fi may need a sign-in.';
    case 'sign_in_required':
      return 'Sign in again to continue.';
    case 'rejected':
      return failure.status >= 500 ? SERVER_PROBLEM_MESSAGE : failure.message;
  }
}

/** Returns the text to show for `error`, or `fallback` when its cause has no such text. */
export function getErrorMessage(error: unknown, fallback: string): string {
  if (error instanceof UserFacingError) return error.message;
  return error instanceof ApiError ? describeFailure(error.failure) : fallback;
}
