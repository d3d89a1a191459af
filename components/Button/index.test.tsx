import { screen, userEvent } from "@testing-library/react-native";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { Button } from "./index";

test.each([{ isBusy: true }, { isDisabled: true }])("ignores a press with %j", async (props) => {
  const onPress = jest.fn();
  renderWithUi(<Button label="Save" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(onPress).not.toHaveBeenCalled();
});

test("exposes the busy state to screen readers", () => {
  renderWithUi(<Button label="Save" isBusy onPress={jest.fn()} />);
  expect(screen.getByRole("button", { name: "Save" })).toBeBusy();
});
