import { isProblem, problem } from '@food-delivery/contract';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { isFilled, type Sheet } from './sheet';

const MAX_UNPACKED_BYTES = 30 * 1024 * 1024;
/** Deflate grows a thousandfold at most, so one step overshoots the limit by little. */
const STEP_BYTES = 8 * 1024;

export const isWorkbook = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(repack(bytes));
    return sheets.map(({ sheet: name, data }) => ({
      name,
      rows: data
        .map((cells, index) => ({ number: index + 1, cells: cells.map(cellText) }))
        .filter(({ cells }) => cells.some(isFilled)),
    }));
  } catch (error) {
    throw isProblem(error) ? error : problem('file-unreadable');
  }
}

/** The same archive, uncompressed. Its bytes are counted as they come, since stated sizes can lie. */
function repack(bytes: Buffer): Buffer {
  const parts = new Map<string, Uint8Array[]>();
  let unpackedBytes = 0;
  const archive = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw problem('file-too-complex');
      chunks.push(chunk);
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  }
  const files = [...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)] as const);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
}

function cellText(value: unknown): string {
  if (typeof value === 'string') return value.replace(/\r\n?/g, '\n');
  if (typeof value === 'boolean') return String(value);
  if (value instanceof Date) return isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 10);
  if (typeof value !== 'number') return '';
  // Four decimals drop a formula's floating-point noise, and never look like a thousands group.
  return String(Number(value.toFixed(4))).replace(/\.\d{3}$/, '$&0');
}
