import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const LOGIN = { username: 'town', password: 'p@ss/word' };

/** A mail server on loopback that wants a password. Its refusals quote the mail, as filters do. */
export async function startMailServer(onMail?: (to: string, mail: string) => Promise<void>) {
  const inbox = { accepted: [] as string[], refused: [] as string[], isRefusing: false };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, done) {
      if (username === LOGIN.username && password === LOGIN.password)
        done(null, { user: username });
      else done(new Error('Wrong password'));
    },
    onData(stream, { envelope }, done) {
      text(stream)
        .then(async (raw) => {
          const mail = raw.replaceAll('=\r\n', '');
          await onMail?.(envelope.rcptTo[0]?.address ?? '', mail);
          (inbox.isRefusing ? inbox.refused : inbox.accepted).push(mail);
          const refusal = Object.assign(new Error(`Not now: ${mail}`), { responseCode: 451 });
          done(inbox.isRefusing ? refusal : null);
        })
        .catch(done);
    },
  });
  // A sender that a test kills in the middle of a mail resets its connection.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  const url = `smtp://${LOGIN.username}:${encodeURIComponent(LOGIN.password)}@127.0.0.1:${port}`;
  return { inbox, url, stop: () => new Promise<void>((resolve) => smtp.close(resolve)) };
}
