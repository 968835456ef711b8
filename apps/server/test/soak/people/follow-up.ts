import { setTimeout as sleep } from 'node:timers/promises';
import { endpoints, WEBHOOK_TOKEN_HEADER } from '@food-delivery/contract';
import type { PaymentMethod } from '@food-delivery/domain';
import { WEBHOOK_TOKEN } from '../cluster';
import { insist } from '../patience';
import { type Person, type Scene, sendOnce } from './scene';

/** What a customer does after checkout. Some change their mind while their money is on its way. */
export async function followUp(
  scene: Scene,
  person: Person,
  orderId: string,
  method: PaymentMethod,
) {
  const { dice } = person;

  const tap = (send: Parameters<typeof sendOnce>[2]) => sendOnce(person, orderId, send);
  function claim() {
    const body = { reference: String(1e12 + dice.upTo(1e9)) };
    return tap((api, input) => api.claimPayment({ ...input, body }));
  }
  const soon = (act: () => Promise<unknown>) => sleep(dice.upTo(200)).then(act);
  const cancel = () => tap((api, input) => api.cancelOrder({ ...input, body: {} }));
  // By then the kitchen has usually accepted, so the server must refuse.
  const cancelLate = () => sleep(500 + dice.upTo(1_500)).then(cancel);
  const switchToCash = () => tap((api, input) => api.switchToCash(input));
  const pay = () => (scene.payments === 'test' ? payProvider(scene, person, orderId) : claim());

  const plans = {
    wait: [],
    cancel: [cancel],
    cancelLate: [cancelLate],
    pay: [pay],
    switchToCash: [switchToCash],
    payTwice: [pay, pay],
    payAndCancel: [pay, cancel],
    payAndSwitch: [pay, switchToCash],
  };
  const plan =
    method === 'cod'
      ? dice.weigh({ wait: 79, cancel: 6, cancelLate: 15 })
      : dice.weigh({
          pay: 64,
          switchToCash: 7,
          payTwice: 6,
          payAndCancel: 11,
          payAndSwitch: 11,
          wait: 1,
        });
  await Promise.all(plans[plan].map(soon));
}

/** The provider repeats each report until it is acknowledged. An attempt that expired can still be paid. */
async function payProvider({ network, witness }: Scene, { phone, dice }: Person, orderId: string) {
  const invoice = await insist(() => phone.app().api.payOrder({ params: { orderId } }));
  if (!invoice) return;
  const { external_id } = invoice;

  const report = (status: string) =>
    insist(async () => {
      const response = await network.send('provider', dice, endpoints.reportPayment.path, {
        method: 'POST',
        headers: { 'content-type': 'application/json', [WEBHOOK_TOKEN_HEADER]: WEBHOOK_TOKEN },
        body: JSON.stringify({ external_id, status }),
      });
      if (!response.ok) throw new Error(`The webhook answered ${response.status}.`);
    });

  // Time on the provider's page, in which the order can move on.
  await sleep(dice.upTo(300));
  if (dice.chance(0.1)) await report('EXPIRED');
  witness.paid.add(external_id);
  await report('PAID');
}
