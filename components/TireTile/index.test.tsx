import { fireEvent, screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { TireTile } from "./index";
import { TileCaption } from "./TileCaption";

function renderTile(props: Partial<ComponentProps<typeof TireTile>>) {
  renderWithUi(
    <TireTile
      state="ok"
      value="104"
      caption={<TileCaption>112° · 4s</TileCaption>}
      accessibilityLabel="Axle 1, left"
      {...props}
    />,
  );
}

test("reports a press", () => {
  const onPress = jest.fn();
  renderTile({ onPress });
  fireEvent.press(screen.getByLabelText("Axle 1, left"));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("shows an advisory flag", () => {
  renderTile({ advisoryFlag: "LOSING AIR" });
  expect(screen.getByText("LOSING AIR")).toBeOnTheScreen();
});

test("prefers the state's flag to an advisory flag", () => {
  renderTile({ state: "alarm", flag: "LOW", advisoryFlag: "LOSING AIR" });
  expect(screen.getByText(/LOW|LOSING AIR/)).toHaveTextContent("LOW");
});

test("colors the caption for the state", () => {
  renderTile({ state: "alarm" });
  expect(screen.getByText("112° · 4s")).toHaveStyle({ color: "#FFFFFF" });
});

test("reduces the font size of a four-digit value", () => {
  renderTile({ value: "1044" });
  expect(screen.getByText("1044")).toHaveStyle({ fontSize: 23 });
});
