import path from 'node:path';

import { phone } from '../phone';

export const Paths = { cache: 'file:///cache' };

/** One of Node's files, so that Node's fetch can upload it as Expo's fetch does the real one. */
export class File extends globalThis.File {
  readonly uri: string;

  constructor(...parts: string[]) {
    const uri = parts.join('/');
    if (!uri.startsWith('file://')) throw new Error(`URI is not absolute: ${uri}`);
    const type = uri.endsWith('.jpg') ? 'image/jpeg' : '';
    super([Uint8Array.from(phone.files.get(uri) ?? [])], path.posix.basename(uri), { type });
    this.uri = uri;
  }

  static pickFileAsync() {
    if (!phone.fileToPick) return Promise.resolve({ result: null, canceled: true });
    const uri = `file:///picked/${phone.fileToPick.name}`;
    phone.files.set(uri, phone.fileToPick.bytes);
    return Promise.resolve({ result: new File(uri), canceled: false });
  }

  create({ overwrite = false } = {}) {
    if (phone.files.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write(new Uint8Array());
  }

  write(content: Uint8Array | string, options?: { encoding: 'base64' }) {
    phone.files.set(
      this.uri,
      typeof content === 'string' ? Buffer.from(content, options?.encoding) : content,
    );
  }
}
