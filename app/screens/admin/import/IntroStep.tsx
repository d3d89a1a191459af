import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { Illustration } from "@/components/Illustration";
import { ListGroup } from "@/components/ListGroup";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { formatCount } from "@/domain/text";
import { useFleet } from "@/hooks/useFleet";
import { exportFleet, exportTemplate } from "@/services/transfer/csvExports";
import { ExportRow } from "./ExportRow";
import { ImportHeader } from "./ImportHeader";

const INSTRUCTIONS: { icon: IconName; text: string }[] = [
  {
    icon: "numeric-1-circle",
    text: "Fill in the template with one row for each sensor, and delete its example rows.",
  },
  {
    icon: "numeric-2-circle",
    text: "Keep sensor IDs formatted as Text, and save the file as CSV UTF-8.",
  },
  {
    icon: "numeric-3-circle",
    text: "Check the preview. An import only adds, and never changes what you have.",
  },
];

export function IntroStep({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
  const { units = [] } = useFleet();
  return (
    <Screen
      header={<ImportHeader title="Import and export" />}
      footer={<Button label="Choose a CSV file" icon="tray-arrow-down" onPress={onChooseFile} />}
    >
      <Illustration name="fileImport" />
      <Text role="heading" variant="sheetTitle" align="center">
        Add many vehicles at once
      </Text>
      <Card variant="filled">
        {INSTRUCTIONS.map(({ icon, text }) => (
          <View key={icon} style={styles.instruction}>
            <Icon name={icon} color="brand" />
            <Text variant="detail" style={styles.instructionText}>
              {text}
            </Text>
          </View>
        ))}
      </Card>
      <ListGroup>
        <ExportRow
          icon="file-table-outline"
          title="Get the template"
          subtitle="The columns, with examples"
          exportCsv={exportTemplate}
        />
        {units.length > 0 && (
          <ExportRow
            icon="truck-outline"
            title="Export your fleet"
            subtitle={`${formatCount(units.length, "vehicle")}, in the same format`}
            exportCsv={exportFleet}
          />
        )}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instruction: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  instructionText: { flex: 1 },
});
