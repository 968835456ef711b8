import Papa from 'papaparse';
import type { Scene } from '../scene';

export type Row = Partial<Record<string, string>>;

/** A file's tables, each known by its first heading, as rows keyed by their headings. */
export async function readCsv({ shop, world }: Scene, name: string) {
  const path = `${shop.path}/${name}?from=${world.days[0]}&to=${world.today}`;
  const { text } = await shop.owner.get(path).set('accept-encoding', 'identity').expect(200);
  const tables = text
    .trim()
    .split('\r\n\r\n')
    .map((table) => Papa.parse<Row>(table, { header: true, delimiter: ',' }));
  return (firstHeading: RegExp) =>
    tables.find(({ meta }) => firstHeading.test(meta.fields?.[0] ?? ''))?.data ?? [];
}

export const centavos = (cell = '') => Math.round(Number(cell) * 100);
