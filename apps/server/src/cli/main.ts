import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { version } from '../../package.json';
import { StartupError } from '../infra/startup-error';

const webRoot = fileURLToPath(new URL('./web', import.meta.url));

// Each command is loaded only when it runs, so `serve` never loads the sample town.
const program = new Command('food-delivery')
  .description('Food ordering and delivery that a town can run for itself')
  .version(version);

program
  .command('serve')
  .description('run the server; settings are environment variables')
  .action(async () => (await import('./serve')).serve(webRoot));

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
