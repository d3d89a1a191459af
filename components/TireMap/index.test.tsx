import { screen, userEvent } from "@testing-library/react-native";
import { SensorTile } from "@/components/SensorTile";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { TireMap } from "./index";

function renderTractor(onPress = jest.fn()) {
  const axles = [
    { index: 1, dual: false },
    { index: 2, dual: true },
    { index: 3, dual: true },
  ];
  renderWithUi(
    <TireMap
      units={[{ id: "tractor", type: "tractor", axles }]}
      renderTire={(position) => (
        <SensorTile position={position} sensorId={null} onPress={() => onPress(position)} />
      )}
    />,
  );
}

test("renders one tile for each position", () => {
  renderTractor();
  expect(screen.getAllByRole("button")).toHaveLength(10);
});

test("reports a press on a tile", async () => {
  const onPress = jest.fn();
  renderTractor(onPress);
  await userEvent.press(screen.getByRole("button", { name: "Axle 2, left outer, no sensor" }));
  expect(onPress.mock.calls).toEqual([["A2-L-O"]]);
});
