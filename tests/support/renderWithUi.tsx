import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { UiProvider } from "@/components/UiProvider";

export function renderWithUi(element: ReactElement) {
  // The timers of the tab view and the toast would update state outside act().
  jest.useFakeTimers();
  return render(element, { wrapper: UiProvider });
}
