import { screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { buildRecord } from "../../../dev/testing/builders";
import { renderScene } from "../../../dev/testing/renderScene";
import GroupTransport from ".";

test("hides the footer while the search keyboard is visible", async () => {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: true, height: 300 }));

  await renderScene(GroupTransport, { records: [buildRecord({ tagNumber: "T-1" })] });

  expect(await screen.findByRole("checkbox", { name: /T-1/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Scan tags" })).toBeNull();
});
