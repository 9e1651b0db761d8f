import { createDrawerNavigator } from "@react-navigation/drawer";
import {
  CommonActions,
  DefaultTheme,
  DrawerActions,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";

import { useTheme } from "~/theme";

import DrawerMenu from "./DrawerMenu";
import StackNavigator from "./StackNavigator";

const Drawer = createDrawerNavigator();

export default function AppNavigator() {
  const { colors, dark } = useTheme();
  const navigationRef = useNavigationContainerRef();

  /**
   * Shows `name` directly above the stack's first route. Removing the routes in between raises an
   * open form's discard prompt now, before the user can switch to another incident.
   */
  function openMenuRoute(name) {
    navigationRef.dispatch(DrawerActions.closeDrawer());
    // The focused navigator can be one of the incident's tab navigators, so the action names its `target`.
    const stackState = navigationRef.getRootState().routes[0].state;
    const [firstRoute] = stackState.routes;
    const route = stackState.routes.find((candidate) => candidate.name === name) ?? { name };
    const routes = route === firstRoute ? [route] : [firstRoute, route];
    navigationRef.dispatch({ ...CommonActions.reset({ routes }), target: stackState.key });
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
      }}
    >
      <Drawer.Navigator
        drawerContent={() => <DrawerMenu onNavigate={openMenuRoute} />}
        screenOptions={{
          headerShown: false,
          drawerPosition: "right",
          drawerType: "front",
          overlayColor: colors.backdrop,
          drawerStyle: { overflow: "hidden" },
        }}
      >
        <Drawer.Screen name="Stack" component={StackNavigator} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
