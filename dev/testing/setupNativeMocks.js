import "react-native-gesture-handler/jestSetup";
import "@testing-library/react-native/dont-cleanup-after-each";
import { cleanupAsync, configure } from "@testing-library/react-native";
import { Platform, ReactNativeVersion } from "react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The jestSetup file of FlashList 2.0.2 replaces `FlashList` with an export that no longer exists,
// so only its layout mock is applied.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

// The drawer reveals its content through animated props, which never update in the test renderer.
jest.mock("react-native-drawer-layout", () => ({
  ...jest.requireActual("react-native-drawer-layout"),
  Drawer: ({ open, renderDrawerContent, children }) => (
    <>
      {children}
      {open && renderDrawerContent()}
    </>
  ),
}));

setUpTests();

// The preset reports version 1000.0.0, for which React Navigation uses the deprecated InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// The first render of a file loads modules lazily, which can exceed the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// The automatic cleanup first waits one turn of the event loop outside `act`, during which responses and
// animation frames would update the tree.
afterEach(cleanupAsync);
