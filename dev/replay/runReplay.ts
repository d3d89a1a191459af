import { FAKE_DONGLE } from "@/dev/fakes/FakeDongle";
import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { AppHarness, START_TIME } from "@/dev/harness/AppHarness";
import { TEST_LOGINS } from "@/dev/seed/logins";
import { listSnapshots } from "@/services/monitor/TireStores";
import { createAdvertisement, type Replay, type ReplayEvent } from "./replayFile";
import {
  describeAlarmEvent,
  describeNewAdvisories,
  describePhoneOutput,
  describeTire,
  type OutputFields,
} from "./replayOutput";

type RecordLines = (lines: OutputFields[]) => void;

function watchMonitoring(app: AppHarness, recordLines: RecordLines): void {
  const { alarms, tires } = app.driver.monitoring;
  alarms.events.subscribe((event) => recordLines(describeAlarmEvent(event)));
  tires.statusChanges.subscribe((change) => recordLines(describeNewAdvisories(change)));
}

async function applyEvent(
  app: AppHarness,
  event: ReplayEvent,
  recordLines: RecordLines,
): Promise<void> {
  switch (event.type) {
    case "advertisement":
      return app.phone.scanner.emitAdvertisement(createAdvertisement(event));
    case "acknowledge":
      return app.driver.announcer.acknowledgeAnnouncedAlarms();
    case "background":
    case "foreground":
      return app.updatePhone({ isForeground: event.type === "foreground" });
    case "restart":
      await app.restartApp();
      return watchMonitoring(app, recordLines);
    case "snapshot": {
      const { units } = app.driver.monitoring.tires.store.getState();
      return recordLines(units.flatMap(listSnapshots).map(describeTire));
    }
  }
}

/** Runs `events` through the production services and returns what the app did, in order. */
export async function runReplay({ units, events }: Replay): Promise<OutputFields[]> {
  const app = new AppHarness({ units });
  const [tractorId = "", ...trailerIds] = units.map((unit) => unit.vehicle.id);
  await app.signIn(TEST_LOGINS.driver);
  app.driver.dongle.pairDongle(FAKE_DONGLE);
  await app.coupleUnits(tractorId, ...trailerIds);

  const outputLines: OutputFields[] = [];
  const getElapsedMs = (): number => app.clock.getTime() - START_TIME;
  const recordLines: RecordLines = (lines) => {
    for (const fields of lines) outputLines.push({ elapsedMs: getElapsedMs(), ...fields });
  };
  app.phone.outputs.subscribe((output) => recordLines(describePhoneOutput(output)));
  watchMonitoring(app, recordLines);

  for (const event of events) {
    await app.clock.advanceTime(event.elapsedMs - getElapsedMs());
    await applyEvent(app, event, recordLines);
  }
  await flushPromises();
  return outputLines;
}
