// One engine's part of a soak, in a process of its own, so that the two do not share a core.
import { auditBooks } from './audits/books';
import { type Cluster, startCluster } from './cluster';
import { createDice } from '../dice';
import { runEvening } from './evening';
import { type Counts, createWitness, type Witness } from './witness';
import { bundleApp } from './phone/bundle-app';
import { createNetwork } from './phone/network';
import type { Plan } from './plans';

export interface Findings {
  counts: Counts;
  faults: string[];
}

async function work(plan: Plan, seed: string, cluster: Cluster, witness: Witness) {
  const launch = await bundleApp(plan.pace);
  const network = createNetwork(cluster, witness);
  for (const [index, payments] of plan.evenings.entries()) {
    if (index > 0) await cluster.change({ PAYMENTS: payments });
    const name = `${plan.engine}, evening ${index + 1} of ${plan.evenings.length}`;
    const dice = createDice(`${seed}/${name}`);
    await runEvening({ cluster, launch, network, witness, payments, dice }, plan);
    console.log(`${name}: done after ${Math.round(process.uptime())} s`);
    // Over all evenings so far, since a later kill could undo an earlier evening's work.
    for (const fault of await auditBooks(cluster, witness)) witness.faults.add(fault);
    for (const server of cluster.servers) {
      if (!server.isRunning()) throw new Error(`A server ended by itself:\n${server.output()}`);
      if (server.output().includes('deadlock detected'))
        witness.faults.add('Two transactions deadlocked');
    }
    if (witness.faults.size > 0) return;
  }
}

async function runPlan(plan: Plan, seed: string) {
  const witness = createWitness();
  const cluster = await startCluster(plan.engine, {
    PAYMENTS: plan.evenings[0] ?? 'test',
    ACCEPT_TIMEOUT_SECONDS: String(plan.acceptTimeoutSeconds),
  });
  const interrupted = new Promise((_resolve, reject) => {
    for (const event of ['SIGINT', 'SIGTERM', 'disconnect'])
      process.on(event, () => reject(new Error('The run was interrupted.')));
    // The app's own uncaught errors arrive here too.
    process.on('uncaughtException', reject);
  });
  await Promise.race([work(plan, seed, cluster, witness), interrupted]).catch((error: unknown) =>
    witness.faults.add(error instanceof Error ? (error.stack ?? error.message) : String(error)),
  );
  await cluster.remove();
  const findings: Findings = { counts: witness.counts, faults: [...witness.faults] };
  process.send?.(findings, () => process.exit());
}

void runPlan(...(JSON.parse(process.argv[2] ?? '') as [Plan, string]));
