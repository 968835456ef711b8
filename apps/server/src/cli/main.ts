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
  .command('demo')
  .description('run the whole product with a fictional town and test payments')
  .option('--host <address>', 'listen beyond this machine, such as on 0.0.0.0 for a phone')
  .action(async (options: object) => (await import('./demo')).demo(webRoot, options));

program
  .command('serve')
  .description('run the server; settings are environment variables')
  .action(async () => (await import('./serve')).serve(webRoot));

program
  .command('places')
  .description('manage the streets and places in the map and the address search')
  .command('import <file>')
  .description('import an OpenStreetMap .osm.pbf extract, or a CSV of name,kind,area,city,lat,lng')
  .option('--box <west,south,east,north>', 'keep only what lies inside these degrees')
  .option('--credit <text>', "the credit to show for a CSV's data")
  .option('--demo', "use the demo's data")
  .action(async (file: string, options: object) =>
    (await import('./import-places')).importPlaces(file, options),
  );

program
  .command('backup <file>')
  .description('save everything, photos included, in one file; the server may be running')
  .action(async (file: string) => (await import('./backup')).backUpTo(file));

program
  .command('restore <file>')
  .description('load a backup into an empty database of either kind; stop the server first')
  .action(async (file: string) => (await import('./backup')).restoreFrom(file));

program
  .command('accounts')
  .description("help with people's accounts")
  .command('reset <email>')
  .description('print a one-time link with which a locked-out person sets a new password')
  .action(async (email: string) => (await import('./reset-account')).resetAccount(email));

const mail = program
  .command('mail')
  .description('show the mail that is waiting or has failed')
  .action(async () => (await import('./mail')).showMail());
mail
  .command('retry')
  .description('try the failed mail again')
  .action(async () => (await import('./mail')).retryMail());
mail
  .command('test <email>')
  .description("send one mail now, and print the mail server's answer")
  .action(async (email: string) => (await import('./mail')).testMail(email));

const restaurants = program.command('restaurants').description('see and govern the restaurants');
restaurants
  .command('list')
  .description('show each restaurant, its owner and the accounts that it asks to be paid to')
  .option('--demo', "use the demo's data")
  .action(async (options: object) => (await import('./restaurants')).listRestaurants(options));
for (const [decision, description] of [
  ['approve', 'let a restaurant take transfers'],
  ['suspend', 'hide a restaurant and stop new orders; those in progress go on'],
  ['restore', 'end a suspension'],
] as const) {
  restaurants
    .command(`${decision} <id-or-name>`)
    .description(description)
    .option('--demo', "use the demo's data")
    .action(async (idOrName: string, options: object) =>
      (await import('./restaurants')).decideOn(decision, idOrName, options),
    );
}

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
