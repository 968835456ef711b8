import { readConfig } from '../infra/config';
import { openServices } from '../open-services';
import { assertCanListen, runServer } from './run-server';

export async function serve(webRoot: string): Promise<void> {
  const config = readConfig(process.env);
  await assertCanListen(config);
  const { services, close } = await openServices({ config });
  const onReady = () => console.log(`Food Delivery is ready at ${config.PUBLIC_URL}/app/`);
  await runServer(services, { webRoot, onReady }).finally(close);
}
