import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import { getGuideStep, TRIAGE_GUIDES } from "~/domain/triageGuides";

import GuideQuestion from "./GuideQuestion";
import GuideSuggestion from "./GuideSuggestion";

/** Walks through START or JumpSTART. Without `targetName`, the suggestion cannot be confirmed. */
export default function GuideSheet({ targetName, onConfirm, onClose }) {
  const { t } = useTranslation("rapidTriage");
  // The guide's name, followed by the answers.
  const [choices, setChoices] = useState([]);
  return (
    <Sheet isVisible title={targetName ?? t("guideMe")} onClose={onClose}>
      <GuideStep
        key={choices.length}
        choices={choices}
        onAnswer={(choice) => setChoices([...choices, choice])}
        hasTarget={targetName !== null}
        onConfirm={onConfirm}
        onDecline={onClose}
      />
      <Button
        label={t("guide.stepBack")}
        icon="arrow-left"
        variant="text"
        isCompact
        disabled={choices.length === 0}
        onPress={() => setChoices(choices.slice(0, -1))}
      />
    </Sheet>
  );
}

function GuideStep({ choices: [guideName, ...answers], onAnswer, ...suggestionProps }) {
  const { t } = useTranslation("rapidTriage", { keyPrefix: "guide" });

  function renderQuestion({ textKey, caption, values }) {
    const options = values.map((value) => ({ value, label: t(`${textKey}.${value}`) }));
    return (
      <GuideQuestion caption={caption} text={t(`${textKey}.text`)} options={options} onAnswer={onAnswer} />
    );
  }

  if (!guideName) {
    return renderQuestion({ textKey: "choice", caption: t("title"), values: Object.keys(TRIAGE_GUIDES) });
  }
  const { question, triage } = getGuideStep(guideName, answers);
  if (triage) return <GuideSuggestion guideName={guideName} triage={triage} {...suggestionProps} />;

  const caption = t("progress", { guide: t(`names.${guideName}`), number: answers.length + 1 });
  return renderQuestion({ textKey: `questions.${question}`, caption, values: ["yes", "no"] });
}
