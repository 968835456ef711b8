import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

const LOGIN = { username: 'town', password: 'p@ss/word' };

interface Options extends Pick<SMTPServerOptions, 'secure' | 'key' | 'cert'> {
  host?: string;
}

/**
 * A mail server on loopback that wants a password, and has TLS if it is given a certificate.
 * Its refusals quote the mail, as filters do.
 */
export async function startMailServer(
  onMail?: (to: string, mail: string) => Promise<void>,
  { host = '127.0.0.1', ...tls }: Options = {},
) {
  const inbox = { accepted: [] as string[], refused: [] as string[], isRefusing: false };
  const passwordsCame: ('encrypted' | 'in the clear')[] = [];
  const smtp = new SMTPServer({
    ...tls,
    disabledCommands: tls.cert ? [] : ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, { secure }, done) {
      passwordsCame.push(secure ? 'encrypted' : 'in the clear');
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
  await once(smtp.listen(0, host), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  const login = `${LOGIN.username}:${encodeURIComponent(LOGIN.password)}`;
  const url = `${tls.secure ? 'smtps' : 'smtp'}://${login}@${host}:${port}`;
  return {
    inbox,
    passwordsCame,
    url,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
