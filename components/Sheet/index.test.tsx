import { fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { SkeletonList } from "@/components/SkeletonList";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { Sheet } from "./index";

function renderSheet(props: { isOpen?: boolean; isBusy?: boolean } = {}) {
  const onClose = jest.fn();
  renderWithUi(
    <Sheet isOpen title="Pair a dongle" onClose={onClose} {...props}>
      <SkeletonList />
    </Sheet>,
  );
  return onClose;
}

function mockAndroidBackButton() {
  const pressBackButton = jest.fn();
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
    pressBackButton.mockImplementation(listener);
    return { remove: jest.fn() };
  });
  return pressBackButton;
}

test("renders nothing while closed", () => {
  renderSheet({ isOpen: false });
  expect(screen.queryByText("Pair a dongle")).toBeNull();
});

test("closes from the close button", () => {
  const onClose = renderSheet();
  fireEvent.press(screen.getByRole("button", { name: "Close sheet" }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("closes from Android's back button", () => {
  const pressBackButton = mockAndroidBackButton();
  const onClose = renderSheet();
  pressBackButton();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("consumes Android's back button without closing while busy", () => {
  const pressBackButton = mockAndroidBackButton();
  const onClose = renderSheet({ isBusy: true });
  expect(pressBackButton()).toBe(true);
  expect(onClose).not.toHaveBeenCalled();
});
