import { CORES, runSteps } from './check/run-steps';
import { STEPS } from './check/steps';
import { runScript } from './lib/run-script';

function chooseSteps(names: string[]) {
  const known = STEPS.map((step) => step.name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new Error(`There is no step "${unknown}". Choose from: ${known.join(', ')}.`);
  return names.length > 0 ? STEPS.filter((step) => names.includes(step.name)) : STEPS;
}

runScript(() => {
  const steps = chooseSteps(process.argv.slice(2));
  // With half each, one step's start and slow last test overlap with another's work.
  const share = steps.length > 1 ? Math.max(1, Math.floor(CORES / 2)) : CORES;
  return runSteps(steps, { share });
});
