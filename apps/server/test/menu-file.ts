import type { Menu, MenuImportQuery } from '@food-delivery/contract';
import writeXlsxFile from 'write-excel-file/node';
import type { Shop } from './shop';

export const csv = (...lines: string[]) => lines.join('\r\n');

export const workbook = (sheets: Record<string, (string | number | null)[][]>) =>
  writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

export const upload = (shop: Shop, content: string | Buffer, query: MenuImportQuery = {}) =>
  shop.owner
    .post(`${shop.path}/menu/import`)
    .query(query)
    .attach('file', Buffer.from(content), 'menu');

export const categoriesOf = async (shop: Shop) =>
  ((await shop.owner.get(`${shop.path}/menu`).expect(200)).body as Menu).categories;

export const dishesOf = async (shop: Shop) =>
  (await categoriesOf(shop)).flatMap(({ items }) => items);

export const listOf = (count: number, lineOf = (index: number) => `Mains,Dish ${index},10`) =>
  csv('Category,Name,Price', ...Array.from({ length: count }, (_, index) => lineOf(index)));
