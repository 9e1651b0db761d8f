import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinSpokenParts } from "~/i18n/joinParts";
import { useThemedStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

const MARKER_SIZE = 28;

const MARKERS = {
  done: { name: "check-circle", color: "primary" },
  current: { name: "record-circle", color: "primary" },
  upcoming: { name: "circle-outline", color: "outline" },
  warning: { name: "alert-circle", color: "warning" },
  failed: { name: "close-circle", color: "error" },
  voided: { name: "minus-circle-outline", color: "muted" },
};

/** `steps` are `{key, title, detail, note, state}`, oldest first. `state` is a key of MARKERS. */
export default function Timeline({ steps }) {
  const { t } = useTranslation("recordStatus", { keyPrefix: "stepState" });
  const styles = useThemedStyles(getStyles);

  return (
    <View role="list">
      {steps.map(({ key, title, detail, note, state }, index) => {
        const hasSuccessor = index < steps.length - 1;
        return (
          <View
            key={key}
            accessible
            role="listitem"
            aria-label={joinSpokenParts(title, detail, note, t(state))}
            style={styles.step}
          >
            <View style={styles.markerColumn}>
              <Icon size={MARKER_SIZE} {...MARKERS[state]} />
              {hasSuccessor && <View style={styles.connector} />}
            </View>
            <View style={[styles.content, hasSuccessor && styles.spacedContent]}>
              <Text
                weight="bold"
                color={state === "upcoming" || state === "voided" ? "muted" : "text"}
                style={state === "voided" && styles.voidedTitle}
              >
                {title}
              </Text>
              {detail ? (
                <Text variant="secondary" color="muted">
                  {detail}
                </Text>
              ) : null}
              {note ? (
                <Text variant="secondary" color="warning">
                  {note}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const getStyles = ({ colors, spacing }) => ({
  step: { flexDirection: "row", gap: spacing.md },
  markerColumn: { alignItems: "center" },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  content: { flex: 1, paddingTop: 3 },
  voidedTitle: { textDecorationLine: "line-through" },
  spacedContent: { minHeight: 52, paddingBottom: spacing.md },
});
