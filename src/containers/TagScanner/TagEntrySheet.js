import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import TextField from "~/components/TextField";
import { MAX_TAG_LENGTH } from "~/domain/limits";
import { normalizeTagNumber } from "~/domain/tags";

import { getTagError } from "./getTagError";

/** Passes a typed tag number to `onTag`, as a scan would. `onNoTag` adds the button for an untagged record. */
export default function TagEntrySheet({ onTag, onNoTag, onClose }) {
  const { t } = useTranslation("scanner");
  const [text, setText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const tagNumber = normalizeTagNumber(text);
  const error = getTagError(tagNumber);

  function submitTag() {
    setIsSubmitted(true);
    if (error) return;
    onClose();
    onTag(tagNumber);
  }

  function skipTag() {
    onClose();
    onNoTag();
  }

  return (
    <Sheet
      isVisible
      title={t("tagEntry.title")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("tagEntry.submit")} onPress={submitTag} />
          {onNoTag && <Button label={t("tagEntry.noTag")} variant="outlined" onPress={skipTag} />}
        </>
      }
    >
      <TextField
        label={t("domain:field.tagNumber")}
        value={text}
        error={isSubmitted && error ? t(`invalidTag.${error}`, { limit: MAX_TAG_LENGTH }) : undefined}
        autoFocus
        autoCapitalize="characters"
        returnKeyType="go"
        onChangeText={setText}
        onSubmitEditing={submitTag}
      />
    </Sheet>
  );
}
