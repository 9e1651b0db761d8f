import { StyleSheet, View } from "react-native";

import { IsLockedContext } from "~/components/contexts";
import SheetHost from "~/components/SheetHost";
import useLockStore from "~/hooks/useLockStore";
import Lock from "~/scenes/Lock";

/** Covers `children` without unmounting them. Their own SheetHost keeps their sheets under the lock. */
export default function LockGate({ children }) {
  const isCovered = useLockStore(
    (state) => state.isLocked || (state.passcodeTrust === "missing" && !state.isPasscodeWarningDismissed),
  );
  return (
    <IsLockedContext value={isCovered}>
      <View collapsable={false} aria-hidden={isCovered} style={[styles.content, isCovered && styles.covered]}>
        <SheetHost>{children}</SheetHost>
      </View>
      {isCovered && <Lock />}
    </IsLockedContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: "none" },
});
