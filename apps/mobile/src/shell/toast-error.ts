import { describeError } from '../i18n/describe-error';
import { showToast } from '../platform/toast';

/** For an action that has no form in which to show its failure. */
export function toastError(error: unknown): void {
  showToast({ kind: 'error', title: describeError(error) });
}
