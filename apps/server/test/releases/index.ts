// What each release left behind. None of these files is ever edited or made again.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { MIGRATIONS } from '../../src/infra/db/migrate';
import { sha256 } from '../../src/infra/digest';

/** One has orders in every state, and the other money that went astray. */
export type TownName = 'town' | 'odd-money';

/**
 * A backup of one small town, a dump of a new database, and the checksums of the migrations; and a
 * backup of each past town, with a record of what its people hold.
 */
type Kind = 'backup' | 'schema.sql' | 'migrations.json' | `${TownName}-backup` | `${TownName}.json`;

export const releaseFile = (release: string, kind: Kind) =>
  path.join(__dirname, `${release}.${kind}`);

export const releasesWith = (kind: Kind) =>
  readdirSync(__dirname)
    .filter((name) => name.endsWith(`.${kind}`))
    .map((name) => path.basename(name, `.${kind}`));

export const migrationChecksums = () =>
  Object.fromEntries(Object.entries(MIGRATIONS).map(([name, sql]) => [name, sha256(sql)]));
