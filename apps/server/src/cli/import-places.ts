import { statSync } from 'node:fs';
import {
  ImportError,
  readExtract,
  readPlaceList,
  readTowns,
  replaceSource,
} from '../features/places';
import { readConfig } from '../infra/config';
import { runTransaction } from '../infra/db/run-transaction';
import { loadInstallation } from '../infra/installation';
import { readDemoConfig } from './demo-config';
import { withDatabase } from './with-database';

const OSM_CREDIT = '© OpenStreetMap contributors';

interface ImportOptions {
  box?: string;
  credit?: string;
  demo?: boolean;
}

export async function importPlaces(file: string, options: ImportOptions): Promise<void> {
  const config = options.demo ? readDemoConfig() : readConfig(process.env);
  const box = options.box === undefined ? undefined : readBox(options.box);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new ImportError(`There is no file ${file}.`);

  await withDatabase(config, async (db) => {
    const { country } = await loadInstallation(db, config);
    const source = /\.pbf$/i.test(file)
      ? {
          name: 'extract' as const,
          credit: OSM_CREDIT,
          ...(await readExtract(file, {
            box,
            towns: await readTowns(country),
            onProgress: progressPrinter(),
          })),
        }
      : {
          name: 'list' as const,
          credit: options.credit ?? '',
          places: await readPlaceList(file, box),
          shapes: [],
        };
    if (source.places.length === 0) {
      throw new ImportError(
        `No named street or place was found${box ? ' inside the box' : ''}, so nothing was changed.`,
      );
    }

    console.log('Saving…');
    await runTransaction(db, (transaction) => replaceSource(transaction, source));
    console.log(`Imported ${source.places.length} places and ${source.shapes.length} map shapes.`);
  });
}

function readBox(text: string) {
  const edges = text.split(',').map((edge) => (edge.trim() ? Number(edge) : NaN));
  const [west = NaN, south = NaN, east = NaN, north = NaN] = edges;
  const isOnEarth = west >= -180 && east <= 180 && south >= -90 && north <= 90;
  if (edges.length === 4 && isOnEarth && west < east && south < north)
    return { west, south, east, north };
  throw new ImportError(
    '--box must be west,south,east,north in degrees, such as 121.07,14.61,121.14,14.68.',
  );
}

function progressPrinter() {
  let printed = 0;
  return (share: number) => {
    const percent = Math.floor(share * 10) * 10;
    if (percent > printed) console.log(`Reading… ${(printed = percent)}%`);
  };
}
