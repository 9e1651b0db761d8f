import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import useAdapters from "~/hooks/useAdapters";
import useIsLocked from "~/hooks/useIsLocked";
import { useThemedStyles } from "~/theme";

/**
 * The adapter's Viewfinder, unmounted while its route is unfocused or the app is locked or in the background.
 * If the camera fails to start, a notice replaces both the Viewfinder and `children`.
 */
export default function CameraViewfinder({ style, children, onFailureChange, ...props }) {
  const { t } = useTranslation("scanner");
  const styles = useThemedStyles(getStyles);
  const { appState, camera } = useAdapters();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const [isInBackground, setIsInBackground] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => appState.subscribe((state) => setIsInBackground(state === "background")), [appState]);

  function updateFailure(value) {
    setHasFailed(value);
    onFailureChange?.(value);
  }

  if (hasFailed) {
    return (
      <View style={styles.failure}>
        <Notice tone="error" title={t("cameraFailed")}>
          <Button label={t("common:retry")} isCompact onPress={() => updateFailure(false)} />
        </Notice>
      </View>
    );
  }

  const isActive = isFocused && !isLocked && !isInBackground;
  return (
    <>
      {isActive ? (
        <camera.Viewfinder style={style} onError={() => updateFailure(true)} {...props} />
      ) : (
        <View style={style} />
      )}
      {children}
    </>
  );
}

const getStyles = ({ spacing }) => ({
  failure: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.lg },
});
