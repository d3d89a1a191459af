import fc from "fast-check";
import { assertAbnormalPacketsAnnounced } from "./oracles/announcements";
import { assertSensorsBoundOnce } from "./oracles/bindings";
import { assertClearedByNormalPackets } from "./oracles/clearing";
import { assertRecordsDeliveredOnce } from "./oracles/delivery";
import { runSequence } from "./runSequence";
import { stepSequence } from "./stepArbitraries";

const SEED = 20270301;
const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 150);

jest.setTimeout(120_000 + SEQUENCE_COUNT * 1000);

function assertProperty(assertOracle) {
  const property = fc.asyncProperty(stepSequence, async (steps) =>
    assertOracle(await runSequence(steps)),
  );
  return fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
}

test("every abnormal packet from a coupled tire is covered by an announced alarm", async () => {
  await assertProperty(assertAbnormalPacketsAnnounced);
});

test("no alarm clears without three normal packets", async () => {
  await assertProperty(assertClearedByNormalPackets);
});

test("every stored record reaches the server exactly once", async () => {
  await assertProperty(assertRecordsDeliveredOnce);
});

test("no sensor is ever bound twice", async () => {
  await assertProperty(assertSensorsBoundOnce);
});
