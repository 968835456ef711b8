import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

function createCacheFile(name: string): File {
  // A restaurant's name can hold a slash, which would be read as a folder. The library leaves the
  // other four unescaped in the file's URI, and Android then refuses to parse it.
  const file = new File(Paths.cache, name.replace(/[/\\[\]|^]/g, '-'));
  file.create({ overwrite: true });
  return file;
}

export async function shareTextFile(content: {
  name: string;
  mimeType: string;
  text: string;
}): Promise<void> {
  const file = createCacheFile(content.name);
  // As bytes, so that no native string conversion can drop a leading byte order mark.
  file.write(new TextEncoder().encode(content.text));
  await shareAsync(file.uri, { mimeType: content.mimeType });
}

/** The share sheet offers the gallery and the wallet apps, and needs no permission to the photos. */
export async function savePicture({
  name,
  base64,
}: {
  name: string;
  base64: string;
}): Promise<void> {
  const file = createCacheFile(name);
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}

/** 'copied' comes only from a browser with no share sheet. Android never tells of a cancel. */
export async function shareLink(link: {
  message: string;
  url: string;
}): Promise<'shared' | 'copied' | 'cancelled'> {
  // Android ignores a separate url.
  const { action } = await Share.share({ message: `${link.message}\n${link.url}` });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
