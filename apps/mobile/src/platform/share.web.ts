import { copyText } from './clipboard';
import type * as Native from './share';

// Safari reads the file only after the person has confirmed the download.
const KEEP_DOWNLOAD_MS = 60_000;

export const shareTextFile: typeof Native.shareTextFile = ({ name, mimeType, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
  return Promise.resolve();
};

export const shareLink: typeof Native.shareLink = async ({ message, url }) => {
  try {
    await navigator.share({ text: message, url });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    // Most desktop browsers have no share sheet.
    await copyText(url);
    return 'copied';
  }
};
