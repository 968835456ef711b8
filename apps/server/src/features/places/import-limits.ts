import type { Point } from '@food-delivery/domain';
import { StartupError } from '../../infra/startup-error';

/** A fault in the operator's file. Like a bad setting, it ends the command with one line. */
export class ImportError extends StartupError {}

export const LIMITS = {
  /** Every phone downloads and indexes the whole list. */
  places: 100_000,
  shapes: 300_000,
  nodes: 8_000_000,
};

export function assertWithinLimit(what: keyof typeof LIMITS, count: number): void {
  if (count <= LIMITS[what]) return;
  const limit = LIMITS[what].toLocaleString('en');
  throw new ImportError(`This holds more than ${limit} ${what}. Cut it to your area with --box.`);
}

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function isInBox({ lat, lng }: Point, box: Box | undefined): boolean {
  return !box || (lng >= box.west && lng <= box.east && lat >= box.south && lat <= box.north);
}

/** One line with no control characters, since tabs and line breaks divide the packed list. */
export const cleanName = (text: string) =>
  text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, 200);
