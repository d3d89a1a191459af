import { act, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { showToast } from "./index";

test("shows a success message for three seconds", () => {
  renderWithUi(<View />);
  act(() => showToast("T-101 saved"));
  expect(screen.getByText("T-101 saved")).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText("T-101 saved")).toBeNull();
});
