import { type FieldError, isProblem, Unreachable } from '@food-delivery/contract';
import { i18n } from '.';
import { NeedsFullBrowser } from '../platform/full-browser';

export function describeFieldError({ code, limit }: FieldError): string {
  return i18n.t(`errors.field.${code}`, { limit: limit ?? 0 });
}

/** What went wrong, in the reader's language. It goes by the code, never by the server's wording. */
export function describeError(error: unknown): string {
  if (isProblem(error)) return i18n.t(`errors.problem.${error.code}`);
  if (error instanceof NeedsFullBrowser) return i18n.t('errors.needsFullBrowser');
  return i18n.t(error instanceof Unreachable ? 'errors.unreachable' : 'errors.unexpected');
}
