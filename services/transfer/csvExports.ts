import { format } from "date-fns/format";
import { formatAlarmsCsv } from "@/domain/csv/exportAlarms";
import { formatFleetCsv, formatFleetTemplate } from "@/domain/csv/exportFleet";
import type { Alarm, User } from "@/domain/model";
import type { AdminContext } from "@/services/createAdminServices";
import { assertOnline } from "@/services/runtime/assertOnline";
import { loadConfirmedFleet } from "./loadConfirmedFleet";
import { readFirstValue } from "./readFirstValue";

const ALARM_PAGE_SIZE = 500;
const ALARM_PAGE_TIMEOUT_MS = 30_000;

export function exportTemplate({ adapters, prefs }: AdminContext): Promise<void> {
  const text = formatFleetTemplate(prefs.store.getState());
  return adapters.files.shareCsv("haulgauge-template.csv", text);
}

export async function exportFleet(context: AdminContext): Promise<void> {
  const text = formatFleetCsv(await loadConfirmedFleet(context), context.prefs.store.getState());
  await context.adapters.files.shareCsv(createFileName(context, "fleet"), text);
}

export async function exportAlarms(context: AdminContext): Promise<void> {
  const { adapters, adminRepository, prefs } = context;
  const alarms = await readAllAlarms(context);
  const users = await readFirstValue<User[]>(context, (observer) =>
    adminRepository.watchUsers(observer),
  );
  const vehicles = (await loadConfirmedFleet(context)).map((unit) => unit.vehicle);
  const text = formatAlarmsCsv(alarms, { vehicles, users, displayUnits: prefs.store.getState() });
  await adapters.files.shareCsv(createFileName(context, "alarms"), text);
}

async function readAllAlarms({
  adminRepository,
  device,
  scheduler,
}: AdminContext): Promise<Alarm[]> {
  const alarms: Alarm[] = [];
  let page: Alarm[];
  do {
    assertOnline(device);
    const request = adminRepository.getAlarmPage(alarms.at(-1) ?? null, ALARM_PAGE_SIZE);
    page = await scheduler.applyTimeout(request, ALARM_PAGE_TIMEOUT_MS);
    alarms.push(...page);
  } while (page.length === ALARM_PAGE_SIZE);
  return alarms;
}

function createFileName({ scheduler }: AdminContext, subject: string): string {
  return `haulgauge-${subject}-${format(scheduler.getTimestamp(), "yyyy-MM-dd")}.csv`;
}
