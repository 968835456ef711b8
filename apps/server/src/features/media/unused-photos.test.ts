import { newCustomer, PASSWORD } from '../../../test/people';
import { uploadPhoto } from '../../../test/photo';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';
import { WALLET } from '../../../test/transfer-order';
import { DAY } from '../../infra/clock';
import { PHOTO_REFERENCES } from './photo-references';

const server = setUpServer();

test('a photo is deleted once it is a week old and nothing shows it', async () => {
  const shop = await openShop(server);
  const upload = (colour: string) => uploadPhoto(server, shop.owner, colour);
  const photos = {
    onPastOrder: await upload('red'),
    logo: await upload('green'),
    cover: await upload('blue'),
    dish: await upload('gold'),
    paymentQr: await upload('black'),
    uploadedAgain: await upload('pink'),
    unused: await upload('grey'),
  };
  await shop.owner.patch(shop.path, { logoUrl: photos.onPastOrder }).expect(200);
  await shop.order(await newCustomer(server));
  await shop.owner.patch(shop.path, { logoUrl: photos.logo, coverUrl: photos.cover }).expect(200);
  await shop.addItem({ name: 'Lomi', photoUrl: photos.dish });
  const accounts = [{ ...WALLET, qrUrl: photos.paymentQr }];
  await shop.owner
    .post(`${shop.path}/payment-accounts`, { accounts, password: PASSWORD })
    .expect(200);

  async function goneAfter(days: number) {
    server.clock.advance(days * DAY);
    await server.runRoutines();
    const gone = [];
    for (const [use, url] of Object.entries(photos))
      if ((await server.anonymous.get(url)).status === 404) gone.push(use);
    return gone;
  }

  expect(await goneAfter(6)).toEqual([]);
  await upload('pink');
  expect(await goneAfter(2)).toEqual(['unused']);
  expect(await goneAfter(6)).toEqual(['uploadedAgain', 'unused']);
});

test('a new column for an address is listed as holding photos, or here as not holding them', async () => {
  const notPhotos = ['payments.invoiceUrl'];
  const camelCase = (name: string) =>
    name.replace(/_(.)/g, (_, next: string) => next.toUpperCase());

  const addresses = (await server.services.db.withoutPlugins().introspection.getTables())
    .flatMap((table) => table.columns.map(({ name }) => camelCase(`${table.name}.${name}`)))
    .filter((column) => column.endsWith('Url'));

  expect([...PHOTO_REFERENCES, ...notPhotos]).toEqual(expect.arrayContaining(addresses));
  expect(addresses).toContain('restaurants.logoUrl');
});
