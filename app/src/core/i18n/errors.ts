import { ApiError } from '../api/errors';
import type { FieldErrorCode } from '../api/types.gen';
import type { Bounds } from '../api/validate';
import { hasMessage, translate } from './language';

// A newer server may send codes that this app has no words for.

export function describeError(error: unknown) {
  if (!(error instanceof ApiError)) return translate('error.internal');
  const key = `error.${error.code}`;
  return translate(hasMessage(key) ? key : 'error.internal', { minutes: Math.ceil(error.retryAfter / 60) });
}

export function describeFieldError(code: FieldErrorCode, bounds: Bounds = {}) {
  const bound = { too_short: bounds.min, too_long: bounds.max }[code as string];
  const key = bound === undefined ? `field.${code}` : `field.${code}.count`;
  return translate(hasMessage(key) ? key : 'field.bad_value', { count: bound ?? 0 });
}
