import { fireEvent, screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { AlarmBanner } from "./index";

function renderBanner(props: Partial<ComponentProps<typeof AlarmBanner>>) {
  renderWithUi(
    <AlarmBanner
      variant="active"
      title="Low pressure"
      location="Tractor, axle 1, left"
      value="85"
      unit="psi"
      onPress={jest.fn()}
      onAcknowledge={jest.fn()}
      {...props}
    />,
  );
}

test("acknowledges with one press", () => {
  const onAcknowledge = jest.fn();
  renderBanner({ onAcknowledge });
  fireEvent.press(screen.getByRole("button", { name: "Acknowledge" }));
  expect(onAcknowledge).toHaveBeenCalledTimes(1);
});

test("omits the button once acknowledged", () => {
  renderBanner({ variant: "acknowledged" });
  expect(screen.queryByRole("button", { name: "Acknowledge" })).toBeNull();
});

test("counts the other alarms", () => {
  renderBanner({ moreCount: 15 });
  expect(screen.getByText("+15 more")).toBeOnTheScreen();
});

test("states that the tire is back in range", () => {
  renderBanner({ variant: "backInRange" });
  expect(screen.getByText("Low pressure · Back in range")).toBeOnTheScreen();
});
