import { copyText } from './clipboard';
import { requireFullBrowser } from './full-browser';
import type * as Native from './share';

// Safari reads the file only after the person has confirmed the download.
const KEEP_DOWNLOAD_MS = 60_000;

function download(name: string, content: Blob): Promise<void> {
  requireFullBrowser();
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
  return Promise.resolve();
}

export const shareTextFile: typeof Native.shareTextFile = ({ name, mimeType, text }) =>
  download(name, new Blob([text], { type: mimeType }));

export const savePicture: typeof Native.savePicture = ({ name, base64 }) => {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return download(name, new Blob([bytes], { type: 'image/png' }));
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
