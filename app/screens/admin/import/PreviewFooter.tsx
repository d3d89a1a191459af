import type { ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import type { ImportPlan } from "@/domain/csv/planImport";
import { formatCount } from "@/domain/text";

interface PreviewFooterProps {
  plan: ImportPlan;
  onChooseFile: () => void;
  onImport: () => void;
}

function listAdditions({ newVehicles, newSensorCount }: ImportPlan): string[] {
  const additions: string[] = [];
  if (newVehicles.length > 0) additions.push(formatCount(newVehicles.length, "vehicle"));
  if (newSensorCount > 0) additions.push(formatCount(newSensorCount, "sensor"));
  return additions;
}

function FooterNote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="detail" color="textSecondary" align="center">
      {text}
    </Text>
  );
}

export function PreviewFooter({ plan, onChooseFile, onImport }: PreviewFooterProps): ReactNode {
  const navigation = useAdminNavigation();
  const additions = listAdditions(plan);
  const errorCount = plan.errors.length;

  if (additions.length > 0) {
    return (
      <>
        {errorCount > 0 && (
          <FooterNote text={`${formatCount(errorCount, "row")} with errors will be left out.`} />
        )}
        <Button label={`Add ${additions.join(", ")}`} onPress={onImport} />
      </>
    );
  }
  if (errorCount > 0) {
    return (
      <>
        <FooterNote text="Nothing to add until the errors are fixed." />
        <Button label="Choose another file" onPress={onChooseFile} />
      </>
    );
  }
  return (
    <>
      <FooterNote text="Your fleet already has everything in this file." />
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
}
