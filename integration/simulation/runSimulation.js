import { openDevice } from "./openDevice";
import { runRound } from "./runRound";

/** A reading's marker is its index as a heart rate, which cannot exceed 300. */
export const ROUND_OPERATION_COUNT = 250;

/**
 * Runs rounds with consecutive seeds from `firstSeed`. Each of `workers`, which are `{serverUrl, accounts}`,
 * runs one round at a time on its own devices. Resolves with the `violations` and the `counts`.
 */
export async function runSimulation({ env, workers, firstSeed, operationCount, rewriteRequest }) {
  const pendingRounds = Array.from(
    { length: Math.ceil(operationCount / ROUND_OPERATION_COUNT) },
    (_, index) => ({
      seed: firstSeed + index,
      operationCount: Math.min(ROUND_OPERATION_COUNT, operationCount - index * ROUND_OPERATION_COUNT),
    }),
  );
  const counts = { operations: {}, outcomes: {}, events: {} };
  const violations = [];
  const countEvent = (name) => incrementCount(counts.events, name);

  async function runNextRound(devices) {
    const round = pendingRounds.shift();
    const seedSetting = `SIMULATION_SEED=${round.seed}`;
    const result = await runRound({ ...round, env, devices }).catch((error) => {
      throw new Error(`The round with ${seedSetting} did not complete.`, { cause: error });
    });
    result.saves.forEach(({ type }) => incrementCount(counts.operations, type));
    result.outcomes.forEach((outcome) => incrementCount(counts.outcomes, outcome));
    violations.push(...result.violations.map((violation) => `${seedSetting} ${violation}`));
  }

  async function runWorker({ serverUrl, accounts }) {
    const devices = [];
    try {
      for (const account of accounts) {
        devices.push(await openDevice({ account, serverUrl, countEvent, rewriteRequest }));
      }
      while (pendingRounds.length > 0 && violations.length === 0) await runNextRound(devices);
    } finally {
      await Promise.all(devices.map((device) => device.close()));
    }
  }

  await Promise.all(workers.map(runWorker));
  return { violations, counts };
}

function incrementCount(counts, name) {
  counts[name] = (counts[name] ?? 0) + 1;
}
