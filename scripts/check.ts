import { findChanges } from './check/find-changes';
import { BASIC_STEPS, chooseQuickSteps } from './check/quick-steps';
import { CORES, runSteps } from './check/run-steps';
import { runScript } from './lib/run-script';

const FILES_SHOWN = 10;

async function chooseSteps() {
  const { base, files } = findChanges();
  if (files.length === 0) {
    console.log(`Nothing differs from ${base}, so this runs all lint, types and unit tests.\n`);
    return BASIC_STEPS;
  }
  console.log(`Changed since ${base}:`);
  for (const file of files.slice(0, FILES_SHOWN)) console.log(`  ${file}`);
  if (files.length > FILES_SHOWN) console.log(`  and ${files.length - FILES_SHOWN} more`);
  return chooseQuickSteps(files);
}

runScript(async () => runSteps(await chooseSteps(), { share: CORES, stopsEarly: true }));
