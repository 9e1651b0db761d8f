import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { act, render } from "@testing-library/react-native";
import { createStore } from "zustand/vanilla";

import { SessionContext } from "./contexts";
import useDirectoryPolling from "./useDirectoryPolling";

jest.useFakeTimers();

const Stack = createStackNavigator();

function PollingScene() {
  useDirectoryPolling();
  return null;
}

function renderPollingScene() {
  const refreshDirectory = jest.fn();
  const navigationRef = createNavigationContainerRef();
  render(
    <SessionContext value={{ stores: { directory: createStore(() => ({ refreshDirectory })) } }}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Polling" component={PollingScene} />
          <Stack.Screen name="Other">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </SessionContext>,
  );
  return { refreshDirectory, navigationRef };
}

test("refreshes on focus and then every 15 s", () => {
  const { refreshDirectory } = renderPollingScene();

  act(() => jest.advanceTimersByTime(30_000));

  expect(refreshDirectory).toHaveBeenCalledTimes(3);
});

test("stops when the route loses focus", () => {
  const { refreshDirectory, navigationRef } = renderPollingScene();

  act(() => navigationRef.navigate("Other"));
  act(() => jest.advanceTimersByTime(30_000));

  expect(refreshDirectory).toHaveBeenCalledTimes(1);
});
