import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import type { ImportPlan } from "@/domain/csv/planImport";
import { quoteCell } from "@/domain/csv/rowErrors";
import { formatCount, formatList } from "@/domain/text";

interface PreviewSummaryProps {
  fileName: string;
  plan: ImportPlan;
  onChooseFile: () => void;
}

export function PreviewSummary({ fileName, plan, onChooseFile }: PreviewSummaryProps): ReactNode {
  const { newVehicles, existingVehicles, ignoredColumns } = plan;
  const vehicleCountText = formatCount(newVehicles.length + existingVehicles.length, "vehicle");
  const sensorCountText = formatCount(plan.newSensorCount + plan.existingSensorCount, "sensor");
  return (
    <>
      <ListGroup>
        <ListRow
          title={fileName}
          subtitle={`${vehicleCountText}, ${sensorCountText}`}
          icon="file-table-outline"
          control={
            <Button
              label="Change"
              accessibilityLabel="Change file"
              variant="neutral"
              size="compact"
              onPress={onChooseFile}
            />
          }
        />
      </ListGroup>
      {ignoredColumns.length > 0 && (
        <Notice
          variant="warn"
          title={`${formatCount(ignoredColumns.length, "column")} ignored: ${formatList(ignoredColumns.map(quoteCell))}`}
          message="If a limit column is misspelled, new vehicles get the default limit."
        />
      )}
    </>
  );
}
