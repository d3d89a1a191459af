import { screen } from "@testing-library/react-native";
import { DEFAULT_LIMITS } from "@/domain/limits";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { PressureChart } from "./index";

test("describes the trend for screen readers", () => {
  const readings = [
    { at: 0, kpa: 700 },
    { at: 60_000, kpa: 590 },
  ];
  renderWithUi(
    <PressureChart readings={readings} limits={DEFAULT_LIMITS} now={60_000} pressureUnit="psi" />,
  );
  expect(screen.getByLabelText("Pressure chart: from 102 psi to 86 psi")).toBeOnTheScreen();
});

test("shows a message when there are no readings", () => {
  renderWithUi(<PressureChart readings={[]} limits={DEFAULT_LIMITS} now={0} pressureUnit="psi" />);
  expect(screen.getByText("No recent readings")).toBeOnTheScreen();
});
