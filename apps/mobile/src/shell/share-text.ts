import { Share } from 'react-native';
import { i18n } from '../i18n';
import { copyText } from '../platform/clipboard';
import { showToast } from '../platform/toast';

/** Offers text to other apps, or copies it where there is no share sheet, as on most desktops. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser rejects too when the person closes its sheet.
    if (error instanceof Error && error.name === 'AbortError') return;
    await copyText(message);
    showToast({ kind: 'done', title: i18n.t('common.copied') });
  }
}
