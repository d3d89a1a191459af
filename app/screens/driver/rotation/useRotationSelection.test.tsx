import { act, renderHook } from "@testing-library/react-native";
import { useRotationSelection } from "./useRotationSelection";

const SENSORS = { "A1-L": "AB12CD" };

test.each([
  ["a third position replaces the destination", ["A1-L", "A1-R", "A2-L"], ["A1-L", "A2-L"]],
  ["selecting the destination again deselects it", ["A1-L", "A1-R", "A1-R"], ["A1-L"]],
  ["selecting the source again deselects both", ["A1-L", "A1-R", "A1-L"], []],
  ["a position without a sensor cannot be the source", ["A1-R"], []],
])("%s", (_title, positions, expected) => {
  const { result } = renderHook(() => useRotationSelection(SENSORS));

  for (const position of positions) act(() => result.current.selectPosition(position));

  expect(result.current.selection).toEqual(expected);
});
