import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { UiProvider } from "@/components/UiProvider";

export function renderWithUi(element: ReactElement) {
  return render(element, { wrapper: UiProvider });
}
