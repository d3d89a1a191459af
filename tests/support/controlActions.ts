import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { runAction } from "./runAction";

/** Completes the drag of the SlideToConfirm named `label`. */
export async function completeSlide(label: string) {
  const slider = await screen.findByRole("button", { name: label });
  await act(async () => fireEvent(slider, "swipeSuccess"));
}

/** Selects `value` in the PickerRow named `label`, on either platform. */
export function selectPickerValue(label: string, value: string | number) {
  const hasSheet = Platform.OS === "ios";
  if (hasSheet) fireEvent.press(screen.getByRole("button", { name: label }));
  fireEvent(screen.getByTestId(`${label} picker`), "valueChange", value);
  if (hasSheet) fireEvent.press(screen.getByRole("button", { name: "Done" }));
}

export async function pressControl(name: string | RegExp, role = "button") {
  await runAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function fillField(label: string, text: string) {
  await runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
