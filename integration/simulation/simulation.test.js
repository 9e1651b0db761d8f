// A seed fixes the sequence of random draws. Request timing is real, so two runs of a seed can diverge.
import { availableParallelism } from "node:os";

import { createTestDatabase } from "../support/createTestDatabase";
import { startServer } from "../support/startServer";
import { buildParticipants } from "./participants";
import { randomizeIdempotencyKeys } from "./randomizeIdempotencyKeys";
import { ROUND_OPERATION_COUNT, runSimulation } from "./runSimulation";
import { createRowHistory } from "./serverDatabase";

const MAX_WORKER_COUNT = 4;

const firstSeed = readPositiveInteger("SIMULATION_SEED", 1);
const operationCount = readPositiveInteger("SIMULATION_OPERATION_COUNT", ROUND_OPERATION_COUNT);
const roundCount = Math.ceil(operationCount / ROUND_OPERATION_COUNT);
const workerCount = Math.min(roundCount, availableParallelism(), MAX_WORKER_COUNT);

let env;
let servers = [];
let workers;

function readPositiveInteger(variableName, defaultValue) {
  const value = Number(process.env[variableName] || defaultValue);
  if (!Number.isSafeInteger(value) || value < 1)
    throw new Error(`${variableName} must be a positive integer.`);
  return value;
}

beforeAll(async () => {
  const participants = Array.from({ length: workerCount }, (_, index) => buildParticipants(index));
  env = createTestDatabase({
    suiteName: "simulation",
    organisations: participants.map(({ organisation }) => organisation),
    accounts: participants.flatMap(({ accounts }) => accounts),
  });
  await createRowHistory(env);
  servers = await Promise.all(participants.map(() => startServer(env)));
  workers = participants.map(({ accounts }, index) => ({ accounts, serverUrl: servers[index].url }));
});

afterAll(() => Promise.all(servers.map((server) => server.stop())));

test(
  `loses and repeats none of ${operationCount} operations from seed ${firstSeed}`,
  async () => {
    const { violations, counts } = await runSimulation({ env, workers, firstSeed, operationCount });

    process.stdout.write(`${JSON.stringify(counts, null, 2)}\n`);
    expect(violations).toEqual([]);
  },
  roundCount * 300_000,
);

test("reports writes that conflict with themselves when idempotency is disabled", async () => {
  const { violations } = await runSimulation({
    env,
    workers: workers.slice(0, 1),
    firstSeed: 1,
    operationCount: ROUND_OPERATION_COUNT,
    rewriteRequest: randomizeIdempotencyKeys,
  });

  expect(violations).toContainEqual(expect.stringMatching(/^SIMULATION_SEED=1 falseConflict/));
});
