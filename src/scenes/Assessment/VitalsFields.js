import { Controller, useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import FieldError from "~/components/FieldError";
import InputRow from "~/components/InputRow";
import Text from "~/components/Text";
import TextField from "~/components/TextField";
import { TRAUMA_VITALS } from "~/domain/assessments";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatClockTime } from "~/i18n/formatTime";
import { useTheme } from "~/theme";

import { isVitalTextPartial, isVitalTextValid } from "./formValues";
import QuestionCard from "./QuestionCard";

// Leaves three columns inside a card on a 320 dp screen.
const MIN_COLUMN_WIDTH = 76;

/** `vitalsTime` is when the prefilled vitals were recorded, or null. */
export default function VitalsFields({ vitalsTime }) {
  const { t } = useTranslation("assessment");
  const { spacing } = useTheme();
  const currentTime = useCurrentTime();
  const { setFocus } = useFormContext();
  const { errors, isSubmitted } = useFormState();
  const values = useWatch();
  // The resolver is asynchronous, so `errors` can still describe the previous text.
  const invalidNames = TRAUMA_VITALS.filter(
    (name) =>
      name in errors &&
      !isVitalTextValid(name, values[name]) &&
      (isSubmitted || !isVitalTextPartial(name, values[name])),
  );
  const formatError = (name) =>
    t("recordEditor:errors.vitalRange", { label: t(`question.${name}`), ...errors[name].params });
  const fieldErrors = TRAUMA_VITALS.map((name) => (
    <FieldError key={name} message={invalidNames.includes(name) ? formatError(name) : null} />
  ));
  const hint = vitalsTime && t("hint.vitals", { time: formatClockTime(vitalsTime, currentTime) });

  const getReturnKeyProps = (nextName) =>
    nextName && {
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => setFocus(nextName),
    };

  return (
    <QuestionCard title={t("domain:field.vitals")} hint={hint}>
      <InputRow errors={fieldErrors} minColumnWidth={MIN_COLUMN_WIDTH} inset={spacing.md}>
        {TRAUMA_VITALS.map((name, index) => (
          <Controller
            key={name}
            name={name}
            render={({ field: { ref, value, onChange, onBlur } }) => (
              <TextField
                ref={ref}
                label={t(`question.${name}`)}
                aria-label={t(`domain:vital.${name}`)}
                keyboardType="number-pad"
                // The iOS number pad gets a key that closes it only from a returnKeyType.
                returnKeyType="done"
                value={value}
                isInvalid={invalidNames.includes(name)}
                onChangeText={onChange}
                onBlur={onBlur}
                {...getReturnKeyProps(TRAUMA_VITALS[index + 1])}
              />
            )}
          />
        ))}
      </InputRow>
      <Text variant="secondary" color="muted">
        {t("hint.vitalCriteria")}
      </Text>
    </QuestionCard>
  );
}
