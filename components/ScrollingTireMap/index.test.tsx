import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { ScrollingTireMap } from "./index";

test("scrolls the focused tire to the center of the viewport", () => {
  const axles = [1, 2, 3, 4, 5, 6].map((index) => ({ index, dual: true }));
  renderWithUi(
    <ScrollingTireMap
      units={[{ id: "trailer", type: "trailer", axles }]}
      renderTire={() => null}
      focusedTire={{ unitId: "trailer", position: "A4-L-O" }}
    />,
  );
  fireEvent(screen.getByTestId("tire-map"), "layout", {
    nativeEvent: { layout: { width: 360, height: 200 } },
  });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 146, animated: true });
});
