import type { ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { OfflineEditStrip } from "@/app/screens/admin/shared/OfflineEditStrip";
import { Header } from "@/components/Header";
import { NoticeStrip } from "@/components/NoticeStrip";

interface EditorHeaderProps {
  isNewVehicle: boolean;
  isDeleted: boolean;
}

export function EditorHeader({ isNewVehicle, isDeleted }: EditorHeaderProps): ReactNode {
  const navigation = useAdminNavigation();
  return (
    <>
      <Header
        title={isNewVehicle ? "Add vehicle" : "Edit vehicle"}
        onClose={() => navigation.goBack()}
      />
      <OfflineEditStrip />
      {isDeleted && (
        <NoticeStrip variant="error" message="This vehicle was deleted, so it can't be saved." />
      )}
    </>
  );
}
