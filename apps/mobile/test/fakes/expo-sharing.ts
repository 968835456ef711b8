import path from 'node:path';

import { phone } from '../phone';

export function shareAsync(uri: string, { mimeType }: { mimeType: string }) {
  const bytes = phone.files.get(uri);
  if (!bytes) return Promise.reject(new Error(`No file at ${uri}`));
  const text = Buffer.from(bytes).toString();
  phone.sharedFiles.push({ name: path.posix.basename(uri), mimeType, text });
  return Promise.resolve();
}
