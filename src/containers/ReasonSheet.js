import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Chip from "~/components/Chip";
import ChipGroup from "~/components/ChipGroup";
import Sheet from "~/components/Sheet";
import TextField from "~/components/TextField";
import { MAX_TEXT_LENGTH } from "~/domain/limits";

/**
 * Asks for a required reason. Each of `choices` (`{value, label}`) fills the text field in one tap.
 * `onConfirm` receives the `value` of the choice that the text matches, or else the trimmed text.
 * `children` render above the choices.
 */
export default function ReasonSheet({ isVisible, ...props }) {
  // Unmounting clears the text, so that one record's reason is never preset for another.
  return isVisible ? <ReasonForm {...props} /> : null;
}

function ReasonForm({ title, choices, textLabel, confirmLabel, onConfirm, onClose, children }) {
  const { t } = useTranslation("recordStatus");
  const [text, setText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reason = text.trim();
  const selectedChoice = choices.find(({ label }) => label.toLowerCase() === reason.toLowerCase());

  function submitReason() {
    setIsSubmitted(true);
    if (reason) onConfirm(selectedChoice?.value ?? reason);
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<Button label={confirmLabel} onPress={submitReason} />}
    >
      {children}
      <ChipGroup role="radiogroup" aria-label={title}>
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            label={choice.label}
            isSelected={choice === selectedChoice}
            onPress={() => setText(choice.label)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={textLabel}
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
        error={isSubmitted && !reason ? t("reasonRequired") : undefined}
        onChangeText={setText}
      />
    </Sheet>
  );
}
