import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { findProgram, PATH_FOLDERS } from './find-program';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder that holds PostgreSQL's server programs. `POSTGRES_BIN` names it outright. */
export function findPostgres(): string | undefined {
  const { POSTGRES_BIN } = process.env;
  const folders = POSTGRES_BIN
    ? [POSTGRES_BIN]
    : [...PATH_FOLDERS, ...configuredFolders(), ...debianFolders()];
  return folders.find((folder) =>
    ['initdb', 'postgres'].every((program) => findProgram(program, [folder])),
  );
}

function configuredFolders() {
  const pgConfig = findProgram('pg_config');
  return pgConfig ? [spawnSync(pgConfig, ['--bindir'], { encoding: 'utf8' }).stdout.trim()] : [];
}

function debianFolders() {
  if (!existsSync(DEBIAN_VERSIONS)) return [];
  return readdirSync(DEBIAN_VERSIONS)
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'));
}
