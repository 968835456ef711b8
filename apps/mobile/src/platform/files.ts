import { File } from 'expo-file-system';

export interface PickedFile {
  /** Some of Android's providers give only a number. */
  name: string | undefined;
  content: Blob;
}

/** Lets the person choose a spreadsheet from the phone or a cloud drive. */
export async function pickSpreadsheet(
  maxBytes: number,
): Promise<PickedFile | 'cancelled' | 'too-large'> {
  // Chat apps and drives label a CSV file in many ways, and a filter would grey some of them out.
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!file) return 'cancelled';
  if (file.size > maxBytes) return 'too-large';
  return { name: /\.\w+$/.test(file.name) ? file.name : undefined, content: file };
}
