import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export async function shareTextFile(content: {
  name: string;
  mimeType: string;
  text: string;
}): Promise<void> {
  // A restaurant's name can hold a slash, which would be read as a folder.
  const file = new File(Paths.cache, content.name.replace(/[/\\]/g, '-'));
  file.create({ overwrite: true });
  // As bytes, so that no native string conversion can drop a leading byte order mark.
  file.write(new TextEncoder().encode(content.text));
  await shareAsync(file.uri, { mimeType: content.mimeType });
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
