import { generate } from 'selfsigned';
import { startMailServer } from '../../../test/mail-server';
import { readConfig } from '../../infra/config';
import { smtpSender } from './smtp';

let certificate;
let smtp;

beforeAll(async () => {
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'Test mail' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  certificate = { key, cert };
});
afterEach(() => smtp.stop());

const send = (query = '') =>
  smtpSender(readConfig({ SMTP_URL: `${smtp.url}${query}` }))?.(
    'cook@example.test',
    'Code',
    '123456',
  );

describe.each([
  ['from the start', true],
  ['after STARTTLS', false],
])('with TLS %s', (_, secure) => {
  beforeEach(async () => (smtp = await startMailServer(undefined, { ...certificate, secure })));

  test('the password and the mail go encrypted to a server that is trusted', async () => {
    await send(`?tls.ca=${encodeURIComponent(certificate.cert)}`);
    expect(smtp.passwordsCame).toEqual(['encrypted']);
    expect(smtp.inbox.accepted).toEqual([expect.stringContaining('123456')]);
  });

  test('a server with an unknown certificate gets nothing', async () => {
    await expect(send()).rejects.toThrow(/self.signed/);
    expect(smtp.passwordsCame).toEqual([]);
  });
});

// Only Linux answers on a second loopback address, which stands for another machine here.
(process.platform === 'linux' ? test : test.skip)(
  'another machine that offers no TLS gets the password only if the operator says so',
  async () => {
    smtp = await startMailServer(undefined, { host: '127.0.0.2' });

    await expect(send()).rejects.toThrow(/STARTTLS/);
    expect(smtp.passwordsCame).toEqual([]);

    await send('?requireTLS=false');
    expect(smtp.passwordsCame).toEqual(['in the clear']);
  },
);
