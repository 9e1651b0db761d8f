import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { SheetHostContext } from "./contexts";

/**
 * Renders the sheets of `children` above them. A sheet is not a native window, so while one is open this
 * hides `children` from VoiceOver and TalkBack.
 */
export default function SheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerOpenSheet}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
