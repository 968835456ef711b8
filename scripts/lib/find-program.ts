import { existsSync } from 'node:fs';
import path from 'node:path';

const EXTENSION = process.platform === 'win32' ? '.exe' : '';

export const PATH_FOLDERS = (process.env.PATH ?? '').split(path.delimiter).filter(Boolean);

export function findProgram(name: string, folders = PATH_FOLDERS): string | undefined {
  return folders.map((folder) => path.join(folder, name + EXTENSION)).find(existsSync);
}
