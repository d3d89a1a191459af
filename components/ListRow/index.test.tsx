import { screen } from "@testing-library/react-native";
import { Switch } from "@/components/Form/Switch";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { ListRow } from "./index";

test("exposes a selected radio row as checked", () => {
  renderWithUi(<ListRow title="T-101" role="radio" isSelected onPress={jest.fn()} />);
  expect(screen.getByRole("radio", { name: "T-101" })).toBeChecked();
});

test("keeps the control outside the row's touch target", () => {
  const control = <Switch value accessibilityLabel="Voice" onChange={jest.fn()} />;
  renderWithUi(<ListRow title="Voice" control={control} onPress={jest.fn()} />);
  expect(screen.getByRole("button")).not.toContainElement(screen.getByRole("switch"));
});
