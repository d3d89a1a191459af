import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { createRef } from "react";
import { TextInput } from "react-native";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { TextField } from "./index";

test("reports typed text", async () => {
  const onChangeText = jest.fn();
  renderWithUi(<TextField label="Unit number" onChangeText={onChangeText} />);
  await userEvent.type(screen.getByLabelText("Unit number"), "T-1");
  expect(onChangeText).toHaveBeenLastCalledWith("T-1");
});

test("shows the error as an alert", () => {
  renderWithUi(<TextField label="Email" error="Enter your email." />);
  expect(screen.getByRole("alert")).toHaveTextContent("Enter your email.");
});

test("masks a password until it is revealed", () => {
  renderWithUi(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
  fireEvent.press(screen.getByRole("button", { name: "Show password" }));
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("forwards its ref to the input", () => {
  const ref = createRef<TextInput>();
  renderWithUi(<TextField label="Email" ref={ref} />);
  expect(ref.current).toBeInstanceOf(TextInput);
});
