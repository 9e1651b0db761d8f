import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import { getClinicalChanges } from "~/domain/clinicalHistory";
import { useThemedStyles } from "~/theme";

import HistoryEntry from "./HistoryEntry";

/** Opens the changes of vitals and triage, newest first. */
export default function HistoryButton({ observations, currentTime }) {
  const { t } = useTranslation("clinicalHistory");
  const styles = useThemedStyles(getStyles);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button variant="tonal" isCompact icon="history" label={t("open")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet isVisible title={t("title")} onClose={() => setIsOpen(false)}>
          <View role="list" style={styles.list}>
            {getClinicalChanges(observations)
              .map((change, index) => <HistoryEntry key={index} change={change} currentTime={currentTime} />)
              .reverse()}
          </View>
        </Sheet>
      )}
    </>
  );
}

const getStyles = ({ spacing }) => ({
  list: { gap: spacing.sm },
});
