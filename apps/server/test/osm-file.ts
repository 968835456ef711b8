import { deflateSync } from 'node:zlib';

// Just enough of Protocol Buffers and of the OSM PBF format to write a small extract.

const varint = (value: number): number[] =>
  value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
const zigzag = (value: number) => (value < 0 ? -2 * value - 1 : 2 * value);
const number = (field: number, value: number) => Buffer.from([field << 3, ...varint(value)]);

function bytes(field: number, ...parts: (Buffer | string)[]) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([
    Buffer.from([...varint((field << 3) + 2), ...varint(content.length)]),
    content,
  ]);
}

const packed = (field: number, values: number[]) =>
  bytes(field, Buffer.from(values.flatMap(varint)));
const deltas = (field: number, values: number[]) =>
  packed(
    field,
    values.map((value, at) => zigzag(value - (values[at - 1] ?? 0))),
  );

function block(type: string, content: Buffer) {
  const blob = Buffer.concat([number(2, content.length), bytes(3, deflateSync(content))]);
  const header = Buffer.concat([bytes(1, type), number(3, blob.length)]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

type Tags = Record<string, string>;

export function osmFile(
  nodes: [id: number, lat: number, lng: number, tags?: Tags][],
  ways: [refs: number[], tags: Tags][],
): Buffer {
  const strings = [''];
  const indexOf = (text: string) => strings.push(text) - 1;
  const dense = bytes(
    2,
    deltas(
      1,
      nodes.map(([id]) => id),
    ),
    deltas(
      8,
      nodes.map(([, lat]) => Math.round(lat * 1e7)),
    ),
    deltas(
      9,
      nodes.map(([, , lng]) => Math.round(lng * 1e7)),
    ),
    packed(
      10,
      nodes.flatMap(([, , , tags = {}]) => [...Object.entries(tags).flat().map(indexOf), 0]),
    ),
  );
  const lines = ways.map(([refs, tags], at) =>
    bytes(
      3,
      number(1, at + 1),
      packed(2, Object.keys(tags).map(indexOf)),
      packed(3, Object.values(tags).map(indexOf)),
      deltas(8, refs),
    ),
  );
  const data = Buffer.concat([
    bytes(1, ...strings.map((text) => bytes(1, text))),
    bytes(2, dense),
    bytes(2, ...lines),
  ]);
  return Buffer.concat([block('OSMHeader', bytes(4, 'OsmSchema-V0.6')), block('OSMData', data)]);
}
