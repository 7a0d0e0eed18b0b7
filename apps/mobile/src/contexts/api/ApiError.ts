import type { ErrorBody } from '@scooter/core/api';
import { i18n } from '../language/i18n';

const NO_ANSWER = 0;

/** A failed call. Its message is fit to show, in the rider's language. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ErrorBody) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  static unanswered(message: string = i18n.t('common.noAnswer')): ApiError {
    return new ApiError(NO_ANSWER, { code: 'unanswered', message });
  }

  /** Our server gave no verdict, so the request may or may not have taken effect. */
  get isUnanswered(): boolean {
    return this.status === NO_ANSWER;
  }
}

export function toApiError(cause: unknown): ApiError {
  return cause instanceof ApiError ? cause : ApiError.unanswered();
}

/** For a purchase that failed. A plain "try again" could lead the rider to pay twice. */
export function warnIfUnanswered(error: ApiError): never {
  throw error.isUnanswered ? ApiError.unanswered(i18n.t('wallet.mayHavePaid')) : error;
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}
