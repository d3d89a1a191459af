import { selectPickerValue } from "@/tests/support/controlActions";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { PickerRow } from "./index";

test("reports the selected value", () => {
  const onChange = jest.fn();
  const options = [2, 3].map((value) => ({ value, label: String(value) }));
  renderWithUi(<PickerRow label="Axles" options={options} value={2} onChange={onChange} />);
  selectPickerValue("Axles", 3);
  expect(onChange.mock.calls).toEqual([[3]]);
});
