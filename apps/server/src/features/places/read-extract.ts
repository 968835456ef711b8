import type { Place } from '@food-delivery/contract';
import { distanceKm } from '@food-delivery/domain';
import { assertWithinLimit, type Box, cleanName, isInBox } from './import-limits';
import { locatePlaces } from './locate-places';
import { createNodeIndex } from './node-index';
import { readOsmBlocks, type Tags } from './osm-elements';
import { placeKindOf, shapeKindOf } from './osm-tags';
import type { MapShape } from './place-store';

/** A street is drawn as many short ways, but is listed only once in this distance. */
const SAME_PLACE_KM = 1;

type Position = MapShape['points'][number];

interface ExtractOptions {
  box: Box | undefined;
  towns: Place[];
  onProgress: (share: number) => void;
}

/** Two passes, nodes and then ways, so that memory follows the box and not the size of the file. */
export async function readExtract(file: string, { box, towns, onProgress }: ExtractOptions) {
  const nodes = createNodeIndex();
  const { places, addPlace } = createPlaceList();
  const shapes: MapShape[] = [];

  for await (const block of readOsmBlocks(file, (share) => onProgress(share / 2))) {
    for (const node of block) {
      if (node.type !== 'node' || !isInBox({ lat: node.lat, lng: node.lon }, box)) continue;
      nodes.add(node.id, node.lon, node.lat);
      if (node.tags) addPlace(node.tags, [node.lon, node.lat], false);
    }
  }
  for await (const block of readOsmBlocks(file, (share) => onProgress(0.5 + share / 2))) {
    for (const way of block) {
      if (way.type !== 'way' || !way.tags) continue;
      const positions = way.refs.map(nodes.find);
      const known = positions.filter((position) => position !== undefined);
      addPlace(way.tags, known[known.length >> 1], true);
      shapes.push(...shapesOf(way.tags, positions));
      assertWithinLimit('shapes', shapes.length);
    }
  }
  return { places: locatePlaces(places, towns), shapes };
}

function createPlaceList() {
  const places: Place[] = [];
  const byName = new Map<string, Place[]>();

  function addPlace(tags: Tags, position: Position | undefined, isWay: boolean) {
    const name = cleanName(tags.name ?? '');
    const kind = name && placeKindOf(tags, isWay);
    if (!kind || !position) return;
    const [lng, lat] = position;
    const place = { name, kind, area: '', city: cleanName(tags['addr:city'] ?? ''), lat, lng };
    const namesakes = byName.get(name + kind) ?? [];
    if (namesakes.some((other) => distanceKm(other, place) < SAME_PLACE_KM)) return;
    byName.set(name + kind, [...namesakes, place]);
    assertWithinLimit('places', places.push(place));
  }
  return { places, addPlace };
}

/** A line that leaves the box is cut there. An area that leaves it cannot be closed, and is dropped. */
function shapesOf(tags: Tags, positions: (Position | undefined)[]): MapShape[] {
  const kind = shapeKindOf(tags);
  if (!kind) return [];
  const runs: Position[][] = [[]];
  for (const position of positions) {
    if (position) runs.at(-1)?.push(position);
    else runs.push([]);
  }
  if ((kind === 'water' || kind === 'park') && runs.length > 1) return [];
  const name = cleanName(tags.name ?? '');
  return runs.filter((points) => points.length > 1).map((points) => ({ name, kind, points }));
}
