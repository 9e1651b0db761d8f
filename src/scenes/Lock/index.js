import { useEffect } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

import useLockStore from "~/hooks/useLockStore";

import PasscodeWarning from "./PasscodeWarning";
import UnlockScreen from "./UnlockScreen";

export default function Lock() {
  const isLocked = useLockStore((state) => state.isLocked);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => subscription.remove();
  }, []);

  return <View style={StyleSheet.absoluteFill}>{isLocked ? <UnlockScreen /> : <PasscodeWarning />}</View>;
}
