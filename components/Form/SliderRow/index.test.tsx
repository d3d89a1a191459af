import { fireEvent, screen } from "@testing-library/react-native";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { SliderRow } from "./index";

test("rounds the native slider's single-precision value", () => {
  const onChange = jest.fn();
  renderWithUi(<SliderRow label="Volume" value={1} onChange={onChange} />);
  fireEvent(screen.getByLabelText("Volume"), "valueChange", 0.800000011920929);
  expect(onChange).toHaveBeenCalledWith(0.8);
});
