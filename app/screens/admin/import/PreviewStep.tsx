import { useMemo, useState, type ReactNode } from "react";
import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/Form/SegmentedControl";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import type { ImportPlan } from "@/domain/csv/planImport";
import { ImportHeader } from "./ImportHeader";
import { ImportRowList } from "./ImportRowList";
import { listPreviewRows, type PreviewSection } from "./importRows";
import { PreviewFooter } from "./PreviewFooter";
import { PreviewSummary } from "./PreviewSummary";

const EMPTY_MESSAGES: Record<PreviewSection, string> = {
  new: "This file has no new vehicles to add.",
  existing: "No vehicle in this file is in your fleet yet.",
  errors: "No row has an error.",
};

interface PreviewStepProps {
  fileName: string;
  plan: ImportPlan;
  onChooseFile: () => void;
  onImport: () => void;
}

function getInitialSection({ errors, newVehicles }: ImportPlan): PreviewSection {
  if (errors.length > 0) return "errors";
  return newVehicles.length > 0 ? "new" : "existing";
}

export function PreviewStep({
  fileName,
  plan,
  onChooseFile,
  onImport,
}: PreviewStepProps): ReactNode {
  const rows = useMemo(() => listPreviewRows(plan), [plan]);
  const [section, setSection] = useState(getInitialSection(plan));
  return (
    <Screen
      header={<ImportHeader title="Import preview" />}
      footer={<PreviewFooter plan={plan} onChooseFile={onChooseFile} onImport={onImport} />}
      isScrollable={false}
      isPadded={false}
    >
      <ImportRowList
        rows={rows[section]}
        placeholder={
          <Card variant="filled">
            <Text variant="detail" color="textSecondary" align="center">
              {EMPTY_MESSAGES[section]}
            </Text>
          </Card>
        }
      >
        <PreviewSummary fileName={fileName} plan={plan} onChooseFile={onChooseFile} />
        <SegmentedControl<PreviewSection>
          accessibilityLabel="Rows to show"
          options={[
            { value: "new", label: `New ${rows.new.length}` },
            { value: "existing", label: `In fleet ${rows.existing.length}` },
            { value: "errors", label: `Errors ${rows.errors.length}` },
          ]}
          value={section}
          onChange={setSection}
        />
      </ImportRowList>
    </Screen>
  );
}
