import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startMailServer } from '../../server/test/mail-server';

/** Keeps the latest mail to each address in a file of that name, where every test worker can read it. */
export async function catchMail() {
  const folder = await mkdtemp(path.join(tmpdir(), 'food-delivery-mail-'));
  const smtp = await startMailServer((to, mail) => writeFile(path.join(folder, to), mail));

  async function remove() {
    await smtp.stop();
    await rm(folder, { recursive: true });
  }
  return { url: smtp.url, folder, remove };
}
