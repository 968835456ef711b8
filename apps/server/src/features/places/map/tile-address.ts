import { problem } from '@food-delivery/contract';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export function readTile(params: Record<keyof Tile, string>, maxZoom: number): Tile {
  const [z = NaN, x = NaN, y = NaN] = [params.z, params.x, params.y].map((text) =>
    /^\d+$/.test(text) ? Number(text) : NaN,
  );
  if (z <= maxZoom && x < 2 ** z && y < 2 ** z) return { z, x, y };
  throw problem('not-found');
}

/** A tile's edges in degrees, widened by a share of its size. */
export function boundsOfTile({ z, x, y }: Tile, margin: number) {
  const lngAt = (column: number) => (column / 2 ** z) * 360 - 180;
  const latAt = (row: number) =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return {
    west: lngAt(x - margin),
    east: lngAt(x + 1 + margin),
    north: latAt(y - margin),
    south: latAt(y + 1 + margin),
  };
}
