import { ApiError } from '@scooter/core/client';
import { i18n } from '../language/i18n';

export function toApiError(cause: unknown): ApiError {
  return cause instanceof ApiError ? cause : ApiError.unanswered(i18n.t('common.noAnswer'));
}

/** Our own service could not serve the call, which then counts as no attempt. */
export function isOutage(error: unknown): boolean {
  return error instanceof ApiError && error.status === 503;
}

/** For a purchase that failed. A plain "try again" could lead the rider to pay twice. */
export function warnIfUnanswered(error: ApiError): never {
  if (!error.isUnanswered) throw error;
  // Its own code keeps this warning on screen after the connection is back.
  throw new ApiError(error.status, {
    code: 'may_have_paid',
    message: i18n.t('wallet.mayHavePaid'),
  });
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}
