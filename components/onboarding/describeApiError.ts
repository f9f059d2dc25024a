import type {TFunction} from 'i18next';

import type {ApiError} from '../../services/api/errors';

export function describeApiError(t: TFunction, error: ApiError): string {
  switch (error.code) {
    case 'no_connection':
    case 'timeout':
      return t('common.noConnection');
    case 'invalid_credentials':
      return t('accountErrors.wrongCredentials');
    case 'invalid_code':
      return t('accountErrors.wrongCode');
    case 'email_taken':
      return t('accountErrors.emailTaken');
    case 'invalid_token':
      return t('accountErrors.signInRequired');
    case 'rate_limited':
      return describeRateLimit(t, error.retryAfterS);
    case 'validation_error':
      return error.fields.includes('email')
        ? t('accountErrors.emailInvalid')
        : t('accountErrors.refused');
    default:
      return t('accountErrors.serverFailed');
  }
}

function describeRateLimit(t: TFunction, retryAfterS: number | null): string {
  const minuteCount = Math.ceil((retryAfterS ?? 60) / 60);
  return minuteCount <= 60
    ? t('accountErrors.rateLimitedMinutes', {count: minuteCount})
    : t('accountErrors.rateLimitedHours', {count: Math.ceil(minuteCount / 60)});
}

/** Whether the error belongs beside the e-mail field. */
export function isEmailError(error: ApiError): boolean {
  return error.code === 'email_taken' || error.fields.includes('email');
}
