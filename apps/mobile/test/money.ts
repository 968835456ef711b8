import { moneyScenes } from '../../../packages/contract/test/money-scenes';
import { runCommand } from '../../../scripts/lib/run-command';
import { newTown, openApp, openTab, press } from './app';

/** A shop that takes cash only. */
export async function cashShop() {
  const town = newTown();
  const shop = await town.openShop();
  return { shop, ...(await moneyScenes(town, shop)) };
}

/** For a test file that points the app at the server that takes transfers. */
export async function transferShop() {
  const scene = await cashShop();
  await scene.shop.addWallet();
  await runCommand(process.env.TRANSFER_DATA_DIR ?? '', 'restaurants', 'approve', scene.shop.id);
  return scene;
}

export async function openFromMore(person: { email: string }, row: RegExp) {
  await openApp(person);
  await openTab(/^More/);
  await press(row);
}
