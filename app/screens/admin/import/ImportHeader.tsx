import type { ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { Header } from "@/components/Header";

export function ImportHeader({ title = "Import" }: { title?: string }): ReactNode {
  const navigation = useAdminNavigation();
  return <Header title={title} onBack={() => navigation.goBack()} />;
}
