import type { FastifyInstance } from 'fastify';
import type { Config } from '../../../infra/config';

const hidden = { schema: { hide: true } };

/** Tells phones which installed app may open this server's restaurant and invite links. */
export function registerAppLinks(
  app: FastifyInstance,
  { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Config,
): void {
  if (APP_ID && APPLE_TEAM_ID) {
    const components = [{ '/': '/r/*' }, { '/': '/app/join/*' }];
    app.get('/.well-known/apple-app-site-association', hidden, () => ({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
    }));
  }
  if (APP_ID && ANDROID_CERT_SHA256) {
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256.split(/\s*,\s*/),
    };
    app.get('/.well-known/assetlinks.json', hidden, () => [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ]);
  }
}
