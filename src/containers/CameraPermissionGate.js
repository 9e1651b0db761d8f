import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import useAdapters from "~/hooks/useAdapters";
import useCameraPermission from "~/hooks/useCameraPermission";

import Screen from "./Screen";

/**
 * Renders `children` if camera access is granted, and otherwise a whole Screen with `title` and `subtitle`.
 * `message` says why the camera is needed. `onEnterManually` adds the manual entry button.
 */
export default function CameraPermissionGate({ title, subtitle, message, onEnterManually, children }) {
  const { t } = useTranslation("scanner");
  const { camera } = useAdapters();
  const { permission, requestPermission } = useCameraPermission();
  if (permission === "granted") return children;
  if (permission === null) return <Screen title={title} subtitle={subtitle} />;

  const isRefused = permission !== "undetermined";
  const actions = [
    permission !== "blocked" && {
      icon: "camera-outline",
      label: t("permission.allow"),
      onPress: requestPermission,
    },
    onEnterManually && { icon: "keyboard-outline", label: t("enterManually"), onPress: onEnterManually },
    isRefused && { icon: "cog-outline", label: t("permission.openSettings"), onPress: camera.openSettings },
  ].filter(Boolean);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? "primary" : "outlined"} {...action} />
      ))}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={isRefused ? "camera-off-outline" : "camera-outline"}
          title={t(isRefused ? "permission.refusedTitle" : "permission.undeterminedTitle")}
          message={permission === "blocked" ? t("permission.blockedMessage", { message }) : message}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
