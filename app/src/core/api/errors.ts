import type { ApiErrorBody, ErrorCode } from './types.gen';

/** Failures that the app notices by itself. */
export type LocalErrorCode = 'unreachable' | 'offline' | 'bad_reply' | 'unreadable_photo';

export class ApiError extends Error {
  readonly code: ErrorCode | LocalErrorCode;
  readonly fields: NonNullable<ApiErrorBody['fields']>;
  readonly retryAfter: number;

  constructor(
    body: Omit<ApiErrorBody, 'code'> & { code: ErrorCode | LocalErrorCode },
    readonly status = 0,
  ) {
    super(body.code);
    this.code = body.code;
    this.fields = body.fields ?? [];
    this.retryAfter = body.retryAfter ?? 0;
  }

  /** Reads a failed reply. One that isn't ours, such as a proxy's page, means the server is away. */
  static fromReply(status: number, text: string) {
    try {
      const body = JSON.parse(text) as Partial<ApiErrorBody>;
      if (body.code) return new ApiError({ ...body, code: body.code }, status);
    } catch {
      // Not JSON.
    }
    return new ApiError({ code: status === 413 ? 'too_large' : 'unreachable' });
  }
}

export const hasCode = (error: unknown, ...codes: ApiError['code'][]) =>
  error instanceof ApiError && codes.includes(error.code);
