import { useTranslation } from "react-i18next";
import { View } from "react-native";

import FieldError from "~/components/FieldError";
import IconButton from "~/components/IconButton";
import TextField from "~/components/TextField";
import { decrementEta, DEFAULT_ETA_MINUTES, incrementEta, MAX_ETA_MINUTES, parseEta } from "~/domain/eta";
import { FONT_FAMILIES, useThemedStyles } from "~/theme";

/** A stepper that also accepts typing. `value` is the text, which parseEta converts to minutes. */
export default function EtaField({ value, onChange, ref }) {
  const { t } = useTranslation("notifyFacility", { keyPrefix: "eta" });
  const styles = useThemedStyles(getStyles);
  const minutes = parseEta(value);

  function applyStep(getNextMinutes) {
    onChange(String(minutes === null ? DEFAULT_ETA_MINUTES : getNextMinutes(minutes)));
  }

  return (
    <View style={styles.field}>
      <View>
        <TextField
          ref={ref}
          label={t("label")}
          value={value}
          onChangeText={onChange}
          isInvalid={minutes === null}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          contentStyle={styles.value}
        />
        {/* Paper's adornments would truncate the label. An empty field's label needs the left button's area. */}
        {value !== "" && (
          <IconButton
            icon="minus"
            label={t("decrement")}
            accessibilityValue={{ text: value }}
            style={styles.decrement}
            onPress={() => applyStep(decrementEta)}
          />
        )}
        <IconButton
          icon="plus"
          label={t("increment")}
          accessibilityValue={{ text: value }}
          style={styles.increment}
          onPress={() => applyStep(incrementEta)}
        />
      </View>
      {minutes === null && <FieldError message={t("error", { limit: MAX_ETA_MINUTES })} />}
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  field: { gap: spacing.xs },
  value: { textAlign: "center", fontFamily: FONT_FAMILIES.bold },
  decrement: { position: "absolute", top: spacing.sm, bottom: 0, left: 0 },
  increment: { position: "absolute", top: spacing.sm, bottom: 0, right: 0 },
});
