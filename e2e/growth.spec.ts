import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { PASSWORD } from '../packages/contract/test/town';
import { runCommand } from '../scripts/lib/run-command';
import {
  addToCart,
  at,
  button,
  card,
  choose,
  field,
  fill,
  heading,
  notificationsShown,
  openTab,
  press,
  signIn,
  text,
  toggle,
} from './support/actions';
import { pressOn } from './support/press-on';
import { expect, test } from './support/test';

test.use({
  serverOptions: {
    command: 'serve',
    settings: {
      OPERATOR: 'The Sample Cooperative',
      APP_ID: 'org.example.food',
      APPLE_TEAM_ID: 'ABCDE12345',
    },
  },
});

const MENU =
  'Category,Name,Size,Price\nMains,Chicken Adobo,,₱180\nDrinks,Iced Tea,Small,45\nDrinks,Iced Tea,Large,65\n';

test("from an owner's sign-up, through an imported menu, to a guest's first order from the link", async ({
  town,
  openApp,
}) => {
  const { page: owner } = await openApp('tablet', {
    permissions: ['geolocation'],
    geolocation: at(town.centre),
  });
  await press(owner, 'New here? Create an account');
  await choose(owner, 'I run a restaurant');
  await fill(owner, {
    Name: 'Sample Owner',
    Phone: '0917 123 4567',
    Email: 'nena@example.test',
    Password: PASSWORD,
  });
  await press(owner, 'Create account');
  await fill(owner, {
    'Restaurant name': 'Aling Neña’s',
    Cuisine: 'Filipino',
    'Street address': '1 Market Road',
  });
  await press(owner, /^Monday/);
  await choose(owner, 'Open all day');
  await pressOn(owner.getByRole('checkbox', { name: 'Use these hours every day' }));
  await press(owner, 'Done');
  await toggle(owner, /^Offer pickup/);
  await pressOn(owner.getByRole('checkbox', { name: /^I understand/ }));
  await press(owner, 'Finish');

  await expect(text(owner, '0 of 5 steps done')).toBeVisible();
  await press(owner, 'Continue');
  await press(owner, /^Add your menu/);
  const chooser = owner.waitForEvent('filechooser');
  await press(owner, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'menu.csv', mimeType: 'text/csv', buffer: Buffer.from(MENU) });
  await press(owner, 'Import 2 dishes');
  await expect(button(owner, /^Add your menu\s*Done/)).toBeVisible();
  await press(owner, /^Share your link/);
  const link = await text(owner, /\/r\/aling-nenas$/).innerText();
  await press(owner, 'Print poster');
  const poster = owner.frameLocator('iframe[name=print]');
  await expect(poster.locator('main')).toContainText(`Scan to order ${link}`);
  await expect(poster.locator('svg')).toBeAttached();
  await owner.goto('/app/kitchen/orders');

  const { page } = await openApp('phone');
  await page.goto(link);
  await press(page, /^Iced Tea/);
  await choose(page, /^Large/);
  await press(page, /^Add to cart/);
  await openTab(page, 'Pickup');
  await page.reload();
  expect(page.url()).toBe(link);
  await press(page, /^View cart/);
  await press(page, 'Create account');
  await fill(page, {
    Name: 'First Guest',
    Phone: '0917 765 4321',
    Email: 'guest@example.test',
    Password: PASSWORD,
  });
  await press(page, 'Create account');
  await expect(heading(page, 'Pick up from')).toBeVisible();
  await press(page, /^Place order\s*₱65\.00/);

  await expect(card(owner, 'New')).toContainText(/Pickup.*1× Iced TeaLarge.*Cash at pickup/);
  await press(owner, 'Accept, order 1');
  await press(owner, '10 min');
  await expect(text(page, 'Ready at about')).toBeVisible();
  await press(owner, 'Mark ready, order 1');
  await expect(heading(page, 'Ready for pickup')).toBeVisible();
  await press(owner, 'Handed over, order 1');

  await choose(page, '4 stars');
  await fill(page, { Comment: 'A bit sweet' });
  await press(page, 'Send rating');
  await expect(text(page, 'Thanks for rating')).toBeVisible();
  await openTab(owner, 'Reports');
  await expect(owner.getByText(/^Pickup1 order₱65\.00$/)).toBeVisible();
  await openTab(owner, 'More');
  await press(owner, 'Ratings');
  await expect(text(owner, 'A bit sweet')).toBeVisible();
  await expect(owner.getByRole('img', { name: '4.0 stars from 1 rating' })).toBeVisible();
});

test('a link has a preview, is readable before any script runs, and keeps text as text', async ({
  town,
  server,
  openApp,
  request,
}) => {
  const name = `"><script>x</script> $& Grill`;
  const shop = await town.openShop({ name });
  await shop.addWallet();
  await shop.addItem({ name: '</script><img src=x>' });
  const form = new FormData();
  form.append(
    'file',
    new Blob([
      await sharp({ create: { width: 900, height: 450, channels: 3, background: 'red' } })
        .png()
        .toBuffer(),
    ]),
  );
  await shop.owner.api.updateRestaurant({
    params: shop.params,
    body: { coverUrl: (await shop.owner.api.uploadPhoto({ body: form })).url },
  });
  const { page: plain } = await openApp('phone', { javaScriptEnabled: false });
  const { page, expectError } = await openApp('phone');

  await plain.goto(`/r/${shop.slug}`);
  const tag = (property: string) =>
    plain.locator(`meta[property="og:${property}"]`).getAttribute('content');
  expect([await tag('title'), await tag('url')]).toEqual([name, `${server.url}/r/${shop.slug}`]);
  expect(
    await sharp(await (await request.get((await tag('image')) ?? '')).body()).metadata(),
  ).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
  await expect(plain.getByRole('article')).toHaveText([
    'Adobo₱250.00',
    '</script><img src=x>₱250.00',
  ]);
  expect(await plain.content()).not.toContain('GCash');

  await page.goto(`/r/${shop.slug}`);
  await expect(button(page, /^<\/script><img src=x>/)).toBeVisible();
  expectError({ status: 404, path: /nobody$/ });
  await page.goto('/r/nobody');
  await expect(text(page, 'This no longer exists.')).toBeVisible();
  expect(await (await request.get('/.well-known/apple-app-site-association')).json()).toMatchObject(
    { applinks: { details: [{ appIDs: ['ABCDE12345.org.example.food'] }] } },
  );
});

test('Home finds dishes, sorts, keeps favourites and orders again', async ({
  town,
  server,
  openAs,
}) => {
  const customer = await town.newCustomer();
  const near = await town.openShop({
    name: 'Near Kitchen',
    lat: town.home.lat,
    lng: town.home.lng,
  });
  const loved = await town.openShop({ name: 'Loved Kitchen', deliveryFee: 0 });
  await loved.addItem({ name: 'Sinigang na Baboy' });
  const { id: orderId } = await loved.advance(
    await loved.order(customer),
    'accept',
    'ready',
    'dispatch',
    'deliver',
  );
  await customer.api.rateOrder({
    params: { orderId },
    idempotencyKey: '',
    body: { stars: 5, comment: '' },
  });
  const { page } = await openAs(customer, 'phone', { viewport: { width: 360, height: 1100 } });
  const cards = page.getByRole('button', { name: /Kitchen.*Open/ }).filter({ visible: true });
  const top = async (name: RegExp) =>
    (await cards.filter({ hasText: name }).boundingBox())?.y ?? NaN;
  const isLovedFirst = async () => (await top(/Loved/)) < (await top(/Near/));

  await expect(cards.filter({ hasText: 'Loved' })).toContainText('5.0 (1)');
  expect(await isLovedFirst()).toBe(false);
  await press(page, 'Nearest');
  await choose(page, 'Top rated');
  await expect.poll(isLovedFirst).toBe(true);

  await page.getByRole('searchbox').fill('sinigng');
  await expect(cards).toHaveText([/Loved Kitchen.*Sinigang na Baboy₱250\.00/]);
  await press(page, 'Clear search');

  await pressOn(page.getByRole('checkbox', { name: 'Favourite: Near Kitchen' }));
  await expect.poll(async () => (await customer.api.listFavourites()).items).toEqual([near.id]);
  await page.reload();
  await pressOn(page.getByRole('checkbox', { name: 'Favourites' }));
  await expect(cards).toHaveText([/Near Kitchen/]);

  await runCommand(server.dataDir, 'restaurants', 'suspend', 'near kitchen');
  await page.reload();
  await expect(cards).toHaveText([/Loved Kitchen/]);
  await expect(near.order(customer)).rejects.toThrow('restaurant-paused');
  await runCommand(server.dataDir, 'restaurants', 'restore', near.id);
  await near.order(customer);

  await press(page, 'Order again from Loved Kitchen');
  await press(page, /^Place order\s*₱250\.00/);
  await expect(heading(page, 'Placed')).toBeVisible();
});

test('the app follows a Filipino device, in notifications too, and can be switched', async ({
  town,
  openApp,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const order = await shop.order(customer);
  const { page } = await openApp('phone', { locale: 'fil-PH', permissions: ['notifications'] });

  await press(page, /^Wika/);
  await choose(page, 'English');
  await signIn(page, customer);
  await page.reload();
  await openTab(page, 'Profile');
  await press(page, 'Language, English');
  await choose(page, 'Same as this device');
  await expect(page.getByRole('tab', { name: 'Mga order' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fil');

  await shop.advance(order, 'accept');
  await expect.poll(() => notificationsShown(page)).toEqual(['Ang order mo: Tinanggap']);
});

test('anyone can read the privacy notice, take their data, and delete their account on the web', async ({
  town,
  openApp,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { page, expectError } = await openApp('phone');
  await page.goto('/app/privacy');
  await expect(text(page, /^This service is run by The Sample Cooperative\./)).toBeVisible();

  await page.goto('/app/delete-account');
  await press(page, 'Sign in to delete your account');
  await signIn(page, customer);
  await press(page, 'Not now');
  await addToCart(page, shop.name, 'Adobo');
  await page.goto('/app/profile');
  const download = page.waitForEvent('download');
  await press(page, 'Download my data');
  expect(await json(await (await download).createReadStream())).toMatchObject({
    account: { email: customer.email },
  });

  await page.goto('/app/delete-account');
  await press(page, 'Delete account');
  await field(page, 'Password').fill(PASSWORD);
  // A request that is on its way carries the session that ends here.
  expectError({ status: 401, path: /./ });
  await press(page, 'Delete my account');
  await expect(text(page, 'Your account was deleted')).toBeVisible();
  await expect(customer.api.getMe()).rejects.toThrow('unauthenticated');
});
