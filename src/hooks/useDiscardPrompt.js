import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import ConfirmSheet from "~/components/ConfirmSheet";

/**
 * Asks for confirmation before the route is removed with unsaved changes. The caller renders
 * `discardDialog`, and calls `skipDiscardPrompt` before it navigates away after a save.
 */
export default function useDiscardPrompt(hasUnsavedChanges) {
  const { t } = useTranslation("common", { keyPrefix: "discardPrompt" });
  const navigation = useNavigation();
  const isSkippedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSkippedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  function skipDiscardPrompt() {
    isSkippedRef.current = true;
  }

  function discardChanges() {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  const discardDialog = (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      title={t("title")}
      message={t("message")}
      confirmLabel={t("confirm")}
      cancelLabel={t("cancel")}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setPendingAction(null)}
    />
  );

  return { discardDialog, skipDiscardPrompt };
}
