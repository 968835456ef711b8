import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { ImportError } from './import-limits';

export type Tags = Partial<Record<string, string>>;

type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: Tags }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type: 'relation' | undefined };

const damaged = () =>
  new ImportError('This is not an .osm.pbf file, or it is damaged or cut short.');

/** An extract's elements, one block at a time. */
export async function* readOsmBlocks(
  file: string,
  onProgress: (share: number) => void,
): AsyncGenerator<OsmElement[]> {
  const { size } = await stat(file);
  const parser = new OSMTransform({ withTags: { node: true, way: true, relation: false } });
  const input = createReadStream(file);

  try {
    // The parser throws from inside `write`, where a pipe would leave the error uncaught.
    for await (const chunk of input as AsyncIterable<Buffer>) {
      if (input.bytesRead === chunk.length && !chunk.subarray(0, 32).includes('OSMHeader'))
        throw damaged();
      parser.write(chunk);
      while (parser.readableLength > 0) yield parser.read() as OsmElement[];
      onProgress(input.bytesRead / size);
    }
    yield* parser.end() as AsyncIterable<OsmElement[]>;
  } catch {
    throw damaged();
  }
}
