import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";

/** Shows a `prompt` of useTagLookup. `currentTag` is that of the record that the scan applies to. */
export default function TagPromptSheet({ prompt, currentTag, onClose }) {
  const { t } = useTranslation("scanner");
  const { type, tagNumber, onConfirm } = prompt;
  const getText = (key) => t(`tagPrompt.${type}.${key}`, { tagNumber, currentTag });

  function confirmPrompt() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      isVisible
      title={getText("title")}
      onClose={onClose}
      footer={
        <>
          {onConfirm && <Button label={getText("confirm")} onPress={confirmPrompt} />}
          <Button
            label={t("tagPrompt.dismiss", { context: type })}
            variant={onConfirm ? "outlined" : "primary"}
            onPress={onClose}
          />
        </>
      }
    >
      <Text>{getText("message")}</Text>
    </Sheet>
  );
}
