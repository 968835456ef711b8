import { PASSWORD } from '../../packages/contract/test/town';
import { button, fill, openTab, press, text } from '../support/actions';
import { expect, type Person, test } from '../support/test';

const UNREACHABLE = /^Can’t (reach the server|sign in right now)/;

/** Presses a button while every POST to this path reaches the server, and no reply comes back. */
async function pressAndLoseReply({ page, expectError }: Person, name: string, path: string) {
  expectError('offline');
  await page.route(`**${path}`, async (route) => {
    const request = route.request();
    if (request.method() !== 'POST') return route.fallback();
    // Not `route.fetch`, which would hand the reply's cookies to the browser and so sign it in.
    await fetch(request.url(), {
      method: 'POST',
      headers: request.headers(),
      body: request.postData(),
    });
    return route.abort('connectionreset');
  });
  await press(page, name);
  await expect(text(page, UNREACHABLE)).toBeVisible({ timeout: 20_000 });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

export function lostReplyTests() {
  test('a dish whose reply was lost is saved once, with the typo corrected', async ({
    town,
    openAs,
  }) => {
    const shop = await town.openShop();
    const owner = await openAs(shop.owner, 'phone');
    const { page } = owner;
    await openTab(page, 'Menu');
    await press(page, 'Add a dish to Mains');
    await press(page, 'Add option group');
    await fill(page, {
      'Dish name': 'Turn',
      Price: '35',
      'Group name': 'Size',
      'Choice 1': 'Small',
      'Extra price': '',
    });
    await pressAndLoseReply(owner, 'Save', '/items');

    owner.expectError({ status: 422, path: /items$/ });
    await fill(page, { 'Dish name': 'Turon' });
    await press(page, 'Save');

    await expect(button(page, 'Edit Turon')).toBeVisible();
    const { categories } = await shop.owner.api.getMenu({ params: shop.params });
    expect(categories[0]?.items).toMatchObject([
      { name: 'Adobo' },
      { name: 'Turon', optionGroups: [{ choices: [{ priceDelta: 0 }] }] },
    ]);
  });

  test('a sign-up whose reply was lost ends signed in, with the details typed last', async ({
    town,
    openApp,
  }) => {
    const person = await openApp('phone');
    const { page } = person;
    const email = `${crypto.randomUUID()}@example.test`;
    await page.goto('/app/sign-up');
    await fill(page, {
      Name: 'Anna',
      Phone: '0917 123 4567',
      Email: email,
      Password: 'mistyped-one',
    });
    await pressAndLoseReply(person, 'Create account', '/auth/signUp');

    person.expectError({ status: 422, path: '/auth/signUp' });
    await fill(page, { Name: 'Ana', Password: PASSWORD });
    await press(page, 'Create account');

    await expect(button(page, 'Add an address')).toBeVisible();
    const { user } = await town.anonymous.signIn({ body: { email, password: PASSWORD } });
    expect(user.name).toBe('Ana');
  });

  test('a sign-up or an invite at a mistyped address leaves nothing there once it is corrected', async ({
    town,
    openApp,
    openAs,
  }) => {
    const { owner, params } = await town.openShop();
    const email = `${crypto.randomUUID()}@example.test`;
    const typo = `x${email}`;
    const [person, inviter] = await Promise.all([openApp('phone'), openAs(owner, 'phone')]);
    await person.page.goto('/app/sign-up');
    await fill(person.page, {
      Name: 'Ana',
      Phone: '0917 123 4567',
      Email: typo,
      Password: PASSWORD,
    });
    await inviter.page.goto('/app/kitchen/staff');
    await press(inviter.page, 'Invite someone');
    await fill(inviter.page, { Email: `y${email}` });
    await Promise.all([
      pressAndLoseReply(person, 'Create account', '/auth/signUp'),
      pressAndLoseReply(inviter, 'Send invite', '/staff'),
    ]);

    for (const [who, save] of [
      [person, 'Create account'],
      [inviter, 'Send invite'],
    ] as const) {
      who.expectError({ status: 422, path: /signUp|staff/ });
      await fill(who.page, { Email: email });
      await press(who.page, save);
    }

    await press(person.page, 'Delete it');
    await expect(button(person.page, 'Add an address')).toBeVisible();
    await expect(text(inviter.page, /^Send this link/)).toBeVisible();
    const signIn = (address: string) =>
      town.anonymous.signIn({ body: { email: address, password: PASSWORD } });
    await signIn(email);
    await expect(signIn(typo)).rejects.toThrow('wrong-credentials');
    expect((await owner.api.listStaff({ params })).items).toMatchObject([
      { isOwner: true },
      { invitedEmail: email },
    ]);
  });
}
