import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { fireEvent, screen } from "@testing-library/react-native";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { renderWithUi } from "@/tests/support/renderWithUi";
import { TabBar } from "./index";

const Tabs = createBottomTabNavigator();

function EmptyScreen() {
  return (
    <Screen>
      <EmptyState illustration="truck" title="Nothing coupled yet" />
    </Screen>
  );
}

function renderTabs() {
  renderWithUi(
    <NavigationContainer>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <TabBar {...props} icons={{ Home: "home-outline", Alarms: "bell-outline" }} />
        )}
      >
        <Tabs.Screen name="Home" component={EmptyScreen} />
        <Tabs.Screen name="Alarms" component={EmptyScreen} options={{ tabBarBadge: 120 }} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
}

test("selects the pressed tab", () => {
  renderTabs();
  fireEvent.press(screen.getByRole("tab", { name: /Alarms/ }));
  expect(screen.getByRole("tab", { name: /Alarms/ })).toBeSelected();
});

test("caps the badge at 99", () => {
  renderTabs();
  expect(screen.getByText("99+")).toBeOnTheScreen();
});
