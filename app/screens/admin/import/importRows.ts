import { VEHICLE_ICONS, type IconName } from "@/components/Icon";
import type { Tone } from "@/constants/colors";
import { getErrorMessage } from "@/constants/errorMessages";
import { formatAxleLayout } from "@/domain/axleLayout";
import type { ExistingVehicle, ImportPlan, NewVehicle } from "@/domain/csv/planImport";
import type { RowError } from "@/domain/csv/rowErrors";
import { formatCount, formatList } from "@/domain/text";
import { joinDetails } from "@/domain/vehicleText";
import type { RowRefusal } from "@/services/transfer/ImportRun";

export type PreviewSection = "new" | "existing" | "errors";

/** One line of a preview or a result. `row` is its row number in the file. */
export interface ImportRow {
  row: number;
  icon: IconName;
  iconTone: Tone;
  title: string;
  subtitle: string;
}

export function listPreviewRows(plan: ImportPlan): Record<PreviewSection, ImportRow[]> {
  const existingRows = plan.existingVehicles.map(describeExistingVehicle);
  return {
    new: plan.newVehicles.map(describeNewVehicle),
    // Unchanged vehicles go last, or hundreds of them would hide the few that differ.
    existing: [
      ...existingRows.filter(({ iconTone }) => iconTone !== "neutral"),
      ...existingRows.filter(({ iconTone }) => iconTone === "neutral"),
    ],
    errors: plan.errors.map(describeRowError),
  };
}

/** Lists the server's `refusals` first, because the preview has already shown the file's `errors`. */
export function listOmittedRows(
  errors: readonly RowError[],
  refusals: readonly RowRefusal[],
): ImportRow[] {
  const refusedRows = refusals.map(describeRefusal).sort((first, second) => first.row - second.row);
  return [...refusedRows, ...errors.map(describeRowError)];
}

function describeNewVehicle({ row, settings, newBindings }: NewVehicle): ImportRow {
  return {
    row,
    icon: VEHICLE_ICONS[settings.type],
    iconTone: "brand",
    title: settings.unitNumber,
    subtitle: joinDetails(
      settings.make,
      formatAxleLayout(settings.axles),
      formatCount(newBindings.length, "sensor"),
    ),
  };
}

function describeExistingVehicle({
  row,
  vehicle,
  newBindings,
  differingSettings,
}: ExistingVehicle): ImportRow {
  const heading = { row, icon: VEHICLE_ICONS[vehicle.type], title: vehicle.unitNumber };
  const hasNewSensors = newBindings.length > 0;
  const addition = hasNewSensors
    ? `Adds ${formatCount(newBindings.length, "sensor")}`
    : "Nothing to add";
  if (differingSettings.length === 0) {
    return { ...heading, iconTone: hasNewSensors ? "brand" : "neutral", subtitle: addition };
  }
  const subtitle = `${addition}. The file differs in ${formatList(differingSettings)}; your fleet's values are kept.`;
  return { ...heading, iconTone: "warn", subtitle };
}

function describeRowError({ row, message }: RowError): ImportRow {
  return {
    row,
    icon: "alert-circle-outline",
    iconTone: "alarm",
    title: `Row ${row}`,
    subtitle: message,
  };
}

function describeRefusal({ row, unitNumber, error }: RowRefusal): ImportRow {
  const errorRow = describeRowError({ row, message: getErrorMessage(error) });
  return { ...errorRow, title: joinDetails(errorRow.title, unitNumber) };
}
