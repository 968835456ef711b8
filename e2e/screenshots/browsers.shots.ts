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

  await page.goto(`/app/orders/${scene.orders.preparing.id}`);
  await settle();
  await page.getByText(/can’t alert you/).scrollIntoViewIfNeeded();
  await captureBothSchemes({ ...person, name: 'in-app', settle }, 'browsers');

  await page.goto(`/r/${scene.shop.slug}`, { waitUntil: 'networkidle' });
  await captureBothSchemes({ ...person, name: 'too-old', settle }, 'browsers');
});
