import { imitateMessenger, imitateTooOld } from '../support/older-browsers';
import { watchActivity } from '../tour/settle';
import { test } from '../tour/test';
import { captureBothSchemes } from './capture';

test("a browser that is too old, and Messenger's", async ({ scene, openAs }) => {
  const person = await openAs(scene.people.customer, 'phone', { serviceWorkers: 'block' });
  const { page } = person;
  const settle = watchActivity(page);
  await imitateMessenger(page);
  await imitateTooOld(page);

  for (const [name, path] of Object.entries({
    'in-app-pay': `/app/orders/${scene.orders.unpaid.id}/pay`,
    'in-app-tracking': `/app/orders/${scene.orders.preparing.id}`,
  })) {
    await page.goto(path);
    await settle();
    await captureBothSchemes({ ...person, name, settle }, 'browsers');
  }

  await page.goto(`/r/${scene.shop.slug}`, { waitUntil: 'networkidle' });
  await captureBothSchemes({ ...person, name: 'too-old', settle }, 'browsers');
});
