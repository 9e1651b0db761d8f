import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import FieldError from "~/components/FieldError";
import Text from "~/components/Text";
import TextField from "~/components/TextField";
import TriageBadge from "~/containers/TriageBadge";
import { MAX_CAPACITY, parseCapacity, stepCapacity } from "~/domain/capacity";
import { COMPACT_FONT_SCALE, FONT_FAMILIES, TEXT_VARIANTS, useThemedStyles } from "~/theme";

/** A stepper that also accepts typing. `load` is the number of `triage` patients sent to the facility. */
export default function CapacityField({ control, triage, load }) {
  const { t } = useTranslation("capacity");
  const styles = useThemedStyles(getStyles);
  const {
    field: { ref, value, onChange },
    fieldState: { invalid: isInvalid },
  } = useController({ control, name: triage, rules: { validate: (text) => parseCapacity(text) !== null } });
  const category = t(`category.${triage}`);
  const applyStep = (step) => onChange(String(stepCapacity(value, step)));
  const buttonProps = {
    variant: "tonal",
    isIconOnly: true,
    accessibilityValue: { text: value },
    style: styles.button,
  };

  return (
    <Card>
      <View style={styles.heading}>
        <TriageBadge triage={triage} />
        <Text variant="secondary" color="muted">
          {t("load", { count: load })}
        </Text>
      </View>
      <View style={styles.stepper}>
        <Button
          icon="minus"
          label={t("decrement", { category })}
          onPress={() => applyStep(-1)}
          {...buttonProps}
        />
        <TextField
          ref={ref}
          aria-label={t(`domain:triage.${triage}`)}
          value={value}
          onChangeText={onChange}
          isInvalid={isInvalid}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.field}
          contentStyle={styles.value}
        />
        <Button
          icon="plus"
          label={t("increment", { category })}
          onPress={() => applyStep(1)}
          {...buttonProps}
        />
      </View>
      {isInvalid && <FieldError message={t("error", { limit: MAX_CAPACITY })} />}
    </Card>
  );
}

const getStyles = ({ spacing }) => ({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  stepper: { flexDirection: "row", gap: spacing.sm },
  button: { width: 72 },
  field: { flex: 1 },
  value: {
    minWidth: 0,
    paddingHorizontal: 0,
    textAlign: "center",
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_VARIANTS.headline.fontSize,
  },
});
