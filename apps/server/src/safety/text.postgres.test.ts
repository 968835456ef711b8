import Papa from 'papaparse';
import supertest from 'supertest';
import { setUpStage } from '../../test/access/stage';
import { startProcess } from '../../test/command';
import { startMailServer } from '../../test/mail-server';
import { dishesOf, upload } from '../../test/menu-file';
import { PAYMENT_SETTINGS } from '../../test/online-order';
import { newCustomer, PASSWORD, signUp, uniqueEmail } from '../../test/people';
import { openShop } from '../../test/shop';
import { until } from '../../test/until';
import { WALLET } from '../../test/transfer-order';

const { server, url } = setUpStage(PAYMENT_SETTINGS);

const MARKUP = `"'></title></script><x-made a='$&'>`;
const FORMULAS = ['=1+1', '+1+1', '-1+1', '@SUM(1)', 'a;=1+1', 'a;＝1+1', '",=1+1', 'a\r\n=1+1'];

test('on the link page and the pay page, markup makes no element and ends no attribute', async () => {
  const shop = await openShop(server, { name: MARKUP, cuisine: MARKUP, addressLine: MARKUP });
  await shop.owner
    .patch(`${shop.path}/categories/${shop.categoryId}`, { name: MARKUP })
    .expect(200);
  await shop.addItem({ name: MARKUP, description: `${MARKUP}\n<!--` });
  await shop.addPromotion();
  const customer = await newCustomer(server);
  const order = await customer.post('/orders', shop.cart(customer, { paymentMethod: 'online' }));
  const { slug } = (await shop.owner.get(shop.path)).body;
  const escaped = '&quot;&#39;&gt;&lt;/title&gt;&lt;/script&gt;&lt;x-made a=&#39;$&amp;&#39;&gt;';

  const link = (await supertest(url()).get(`/r/${slug}`).expect(200)).text;
  const pay = await supertest(url())
    .get(`/pay/${order.body.invoice.external_id}`)
    .query({ from: MARKUP });

  const [data = '', json = ''] = /<script id="page-data".*?>(.*?)<\/script>/s.exec(link) ?? [];
  expect(JSON.parse(json).menu.restaurant.name).toBe(MARKUP);
  expect(json).not.toContain('<');
  for (const page of [link.replace(data, ''), pay.text]) {
    expect(page).toContain(escaped);
    expect(page.replaceAll(escaped, '')).not.toContain('x-made a');
  }
});

test.each(['/app/', '/r/nobody', '/pay/nothing', '/info', '/photos/none'])(
  "%s may run only this server's scripts, and no other site may frame it",
  async (path) => {
    const { headers } = await supertest(url()).get(path);

    expect(headers['content-security-policy']?.split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self'",
        "script-src-attr 'none'",
        "object-src 'none'",
        "base-uri 'self'",
        "form-action 'self'",
        "frame-ancestors 'self'",
      ]),
    );
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  },
);

test.each(FORMULAS)(
  '%j starts no cell of any CSV, however a spreadsheet splits it',
  async (text) => {
    const [shop, customer] = [await openShop(server, { name: text }), await newCustomer(server)];
    await shop.owner
      .patch(`${shop.path}/categories/${shop.categoryId}`, { name: text })
      .expect(200);
    const optionGroups = [{ name: text, choices: [{ name: text }] }];
    const item = await shop.addItem({ name: text, description: text, optionGroups });
    await shop.addPromotion({ code: '-A1', value: 1 });
    const lines = [{ itemId: item.id, qty: 1, choiceIds: [item.optionGroups[0]?.choices[0]?.id] }];
    const idCard = { type: 'pwd', name: text, number: text, consent: true };
    for (const terms of [
      { promoCode: '-A1' },
      { idCard, idPortions: [{ lineIndex: 0, qty: 1 }] },
    ]) {
      const order = await shop.order(customer, { lines, ...terms });
      await shop.advance(order, 'accept', 'ready', 'dispatch');
      await shop.owner.post(`/orders/${order.id}/checkId`, { isShown: true });
      await shop.advance(order, 'deliver');
      await shop.owner
        .post(`/orders/${order.id}/receipt`, { receiptIssued: true, receiptNumber: text })
        .expect(200);
    }

    for (const name of ['report.csv', 'id-discounts.csv', 'menu/export']) {
      const file = await shop.owner.get(`${shop.path}/${name}?from=2020-01-01`).expect(200);
      const cells = [',', ';', '\t'].flatMap((delimiter) =>
        Papa.parse<string[]>(file.text, { delimiter }).data.flat(),
      );
      expect(file.text).toMatch(/1\+1|SUM/);
      expect([name, cells.filter((cell) => /^\s*[=+\-@＝＋－＠]/.test(cell))]).toEqual([name, []]);
    }
  },
);

test('text cannot be made to read backwards, typed or imported', async () => {
  const shop = await openShop(server);
  const accounts = [{ ...WALLET, accountNumber: '0917\u202e1234567\u202c' }];

  const { body } = await shop.owner.post(`${shop.path}/payment-accounts`, {
    accounts,
    password: PASSWORD,
  });
  await upload(shop, 'Name,Price\nLum\u202epia,50').expect(200);

  expect(body.accounts[0].accountNumber).toBe('09171234567');
  expect((await dishesOf(shop)).map(({ name }) => name)).toContain('Lumpia');
});

test('a name adds no header to a mail, and nothing that was typed reaches the log', async () => {
  const smtp = await startMailServer();
  const real = await startProcess(server.database, { SMTP_URL: smtp.url, LOG_LEVEL: 'info' });
  const typed = 'Zenaida\r\nBcc: x@example.test\r\n\r\n<b>"{\n';
  const email = uniqueEmail();
  try {
    const there = { ...server, url: real.url, anonymous: supertest(real.url) };
    const { owner, path } = await openShop(there, { name: typed });
    await (await signUp(there, { name: typed })).get(`/restaurants?q=${encodeURIComponent(typed)}`);
    await owner
      .get(`/${encodeURIComponent(typed)}`)
      .set('x-request-id', 'Zenaida')
      .expect(404);
    await owner.get('/restaurants/Zenaida%E0%A4%A').expect(400);
    await owner.post('/auth/signIn').type('json').send(typed).expect(400);
    smtp.inbox.isRefusing = true;
    await owner.post(`${path}/staff`, { email }).expect(201);
    await until(
      () =>
        smtp.inbox.refused.some((mail) => mail.includes(email)) &&
        real.output().includes('A job failed'),
    );
  } finally {
    await real.stop().then(smtp.stop);
  }

  const [head = ''] =
    smtp.inbox.refused.find((mail) => mail.includes(email))?.split('\r\n\r\n') ?? [];
  expect(head).toMatch(/^Subject: .*Zenaida/m);
  expect(head).toMatch(/^Content-Type: text\/plain/m);
  expect(head).not.toMatch(/^Bcc/im);
  const logged = real
    .output()
    .split('\n')
    .filter((line) => line.includes('"level"'));
  expect(logged.map((line) => JSON.parse(line).msg)).toContain('Answered');
  expect(real.output()).not.toMatch(new RegExp(`zenaida|example\\.test|${PASSWORD}|eyJ`, 'i'));
});
