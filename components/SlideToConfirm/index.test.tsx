import { fireEvent, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { completeSlide } from "@/tests/support/controlActions";
import { SlideToConfirm } from "./index";

const LABEL = "Slide to uncouple";

async function renderSlider({ isScreenReaderEnabled }: { isScreenReaderEnabled: boolean }) {
  const onConfirm = jest.fn();
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
  await renderAsync(<SlideToConfirm label={LABEL} onConfirm={onConfirm} />);
  return onConfirm;
}

test("confirms after a full slide", async () => {
  const onConfirm = await renderSlider({ isScreenReaderEnabled: false });
  await completeSlide(LABEL);
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test("ignores a tap", async () => {
  const onConfirm = await renderSlider({ isScreenReaderEnabled: false });
  fireEvent.press(screen.getByRole("button", { name: LABEL }));
  expect(onConfirm).not.toHaveBeenCalled();
});

test("confirms on activation by a screen reader", async () => {
  const onConfirm = await renderSlider({ isScreenReaderEnabled: true });
  await fireEventAsync.press(screen.getByRole("button", { name: LABEL }));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
