import { useTranslation } from "react-i18next";
import { TextInput } from "react-native-paper";

import TextField from "~/components/TextField";
import { decrementEta, DEFAULT_ETA_MINUTES, incrementEta, MAX_ETA_MINUTES, parseEta } from "~/domain/eta";
import { FONT_FAMILIES, useThemedStyles } from "~/theme";

/** A stepper that also accepts typing. `value` is the text, which parseEta converts to minutes. */
export default function EtaField({ value, onChange, ...props }) {
  const { t } = useTranslation("notifyFacility", { keyPrefix: "eta" });
  const styles = useThemedStyles(getStyles);
  const minutes = parseEta(value);

  function applyStep(getNextMinutes) {
    onChange(String(minutes === null ? DEFAULT_ETA_MINUTES : getNextMinutes(minutes)));
  }

  return (
    <TextField
      label={t("label")}
      value={value}
      onChangeText={onChange}
      error={minutes === null ? t("error", { limit: MAX_ETA_MINUTES }) : undefined}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      contentStyle={styles.value}
      left={
        <TextInput.Icon
          icon="minus"
          accessibilityLabel={t("decrement")}
          color={styles.action.color}
          forceTextInputFocus={false}
          onPress={() => applyStep(decrementEta)}
        />
      }
      action={{ icon: "plus", label: t("increment"), onPress: () => applyStep(incrementEta) }}
      {...props}
    />
  );
}

const getStyles = ({ colors }) => ({
  value: { minWidth: 0, paddingHorizontal: 0, textAlign: "center", fontFamily: FONT_FAMILIES.bold },
  action: { color: colors.primary },
});
