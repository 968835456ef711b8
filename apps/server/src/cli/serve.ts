import { smtpSender } from '../features/notifications';
import { listSources } from '../features/places';
import { readConfig } from '../infra/config';
import type { Services } from '../infra/services';
import { openServices } from '../open-services';
import { assertCanListen, runServer } from './run-server';

export async function serve(webRoot: string): Promise<void> {
  const config = readConfig(process.env);
  await assertCanListen(config);
  const { services, close } = await openServices({ config, sendMail: smtpSender(config) });
  try {
    const lines = [
      `Food Delivery is ready at ${config.PUBLIC_URL}/app/`,
      ...(await whatIsMissing(services)),
    ];
    await runServer(services, { webRoot, onReady: () => console.log(lines.join('\n')) });
  } finally {
    await close();
  }
}

async function whatIsMissing({ db, config }: Services): Promise<string[]> {
  const hasStreets = (await listSources(db)).some(({ name }) => name !== 'towns');
  return [
    hasStreets
      ? ''
      : 'Streets and landmarks are missing. Add them with: food-delivery places import FILE',
    config.SMTP_URL
      ? ''
      : 'Mail is off, so the app offers no email codes. Set SMTP_URL to turn it on.',
    config.PUSH === 'off'
      ? 'Push is off, so alerts reach only a device that has the app open. Set PUSH=expo to turn it on.'
      : '',
    config.OPERATOR
      ? ''
      : 'OPERATOR is not set, so the privacy notice cannot say who runs this server.',
    config.PUBLIC_URL.startsWith('https:') && !config.TRUSTED_PROXIES
      ? "TRUSTED_PROXIES is not set, so all visitors share the proxy's limit on sign-ins."
      : '',
    config.PAYMENTS === 'test'
      ? 'PAYMENTS is test: online orders count as paid, and no money moves.'
      : '',
  ].filter(Boolean);
}
