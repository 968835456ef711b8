import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback. It keeps the latest mail to each address in a file of that name. */
export async function catchMail() {
  const folder = await mkdtemp(path.join(tmpdir(), 'food-delivery-mail-'));
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      void writeFile(path.join(folder, envelope.rcptTo[0]?.address ?? ''), stream).then(() =>
        done(),
      );
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  async function remove() {
    smtp.close();
    await rm(folder, { recursive: true });
  }
  return { url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`, folder, remove };
}
