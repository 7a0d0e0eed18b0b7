import type { ErrorBody } from '@scooter/core/api';
import { isAxiosError } from 'axios';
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

  /** Our server gave no verdict, so the request may or may not have taken effect. */
  get isUnanswered(): boolean {
    return this.code === 'unanswered';
  }
}

export function toApiError(cause: unknown): ApiError {
  const response = isAxiosError<unknown>(cause) ? cause.response : undefined;
  if (response && isErrorBody(response.data)) return new ApiError(response.status, response.data);
  // An answer in another shape comes from a proxy or a captive portal.
  return new ApiError(response?.status ?? NO_ANSWER, {
    code: 'unanswered',
    message: i18n.t('common.noAnswer'),
  });
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}
