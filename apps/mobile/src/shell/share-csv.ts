import { shareTextFile } from '../platform/share';

const BYTE_ORDER_MARK = '\ufeff';

export function shareCsv(name: string, csv: string): Promise<void> {
  // Reading a reply as text drops the mark that Excel needs.
  const text = csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
  return shareTextFile({ name, mimeType: 'text/csv', text });
}
