import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useCsvExport } from "@/app/screens/admin/shared/useCsvExport";
import { Icon, type IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { useTheme } from "@/hooks/useTheme";
import type { AdminContext } from "@/services/createAdminServices";

interface ExportRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  exportCsv: (context: AdminContext) => Promise<void>;
}

export function ExportRow({ icon, title, subtitle, exportCsv }: ExportRowProps): ReactNode {
  const { colors } = useTheme();
  const { isExporting, startExport } = useCsvExport(exportCsv);
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={isExporting ? "Preparing the file…" : subtitle}
      trailing={
        isExporting ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <Icon name="export-variant" size={20} color="textSecondary" />
        )
      }
      isDisabled={isExporting}
      onPress={startExport}
    />
  );
}
