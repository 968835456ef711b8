import { moneyScenes } from '../../packages/contract/test/money-scenes';
import type { Town } from '../../packages/contract/test/town';

type Shop = Awaited<ReturnType<Town['openShop']>>;

/** The end of a day on which everything that can happen to money did. */
export async function leaveMoneyOpen(town: Town, shop: Shop) {
  const scenes = await moneyScenes(town, shop);
  await scenes.delivered();
  await scenes.handOver(25_000);
  await scenes.delivered(await scenes.paid('1234 567 890001'));
  await scenes.claimedThenCancelled('1234 567 890001');
  await scenes.paidThenFailed('1234 567 890002');
  const unpaid = await scenes.leftUnpaid('1234 567 890003', 25_000);
  return { rider: scenes.rider, unpaid, stray: await scenes.deliveredAfterCancel() };
}
