import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import ScrollPage from "~/components/ScrollPage";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import SyncBanner from "~/containers/SyncBanner";
import useCurrentTime from "~/hooks/useCurrentTime";

import CandidateCard from "./CandidateCard";

const LABEL_KEYS = ["recordA", "recordB"];

/** Shows the two `records` under one tag. `record` is the one that the route addresses. */
export default function Comparison({ record, records, canMerge }) {
  const { t } = useTranslation("resolveDuplicate");
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tag = record.duplicateTagNumber;

  const openRecord = (recordId) => navigation.push("RecordDetail", { recordId });
  const openMergeForm = () => navigation.push("ResolveDuplicate", { recordId: record.id, isMerging: true });

  function openScanner(recordId) {
    setIsSheetOpen(false);
    navigation.push("Scanner", { mode: "tag", recordId });
  }

  const renderCards = (onSelect) =>
    records.map((candidate, index) => (
      <CandidateCard
        key={candidate.id}
        label={t(LABEL_KEYS[index])}
        record={candidate}
        currentTime={currentTime}
        onPress={() => onSelect(candidate.id)}
      />
    ));

  const footer = (
    <>
      <Button
        icon="call-merge"
        label={t("same")}
        variant="outlined"
        disabled={!canMerge}
        onPress={openMergeForm}
      />
      <Button
        icon="call-split"
        label={t("different")}
        variant="outlined"
        onPress={() => setIsSheetOpen(true)}
      />
    </>
  );

  return (
    <Screen title={t("title")} subtitle={tag} footer={footer}>
      <SyncBanner />
      <ScrollPage>
        <Notice
          tone="warning"
          title={t("question.title", { tag })}
          message={t(canMerge ? "question.message" : "question.unmergeable")}
        />
        {renderCards(openRecord)}
      </ScrollPage>
      <Sheet isVisible={isSheetOpen} title={t("retag.title")} onClose={() => setIsSheetOpen(false)}>
        <Text>{t("retag.message")}</Text>
        {renderCards(openScanner)}
      </Sheet>
    </Screen>
  );
}
