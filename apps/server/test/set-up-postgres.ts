import { startPostgres } from '../../../scripts/lib/start-postgres';

export default async function setUpPostgres() {
  process.env.TEST_DATABASE_URL ??= await startPostgres();
}
