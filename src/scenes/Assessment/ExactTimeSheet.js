import moment from "moment";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Chip from "~/components/Chip";
import ChipGroup from "~/components/ChipGroup";
import Sheet from "~/components/Sheet";
import TextField from "~/components/TextField";
import { DATE_TIME_KEYBOARD_TYPE } from "~/containers/keyboardTypes";
import { parsePastTime } from "~/domain/parsePastTime";
import useCurrentTime from "~/hooks/useCurrentTime";

import { formatDay, getDaysAgo } from "./formatPastTime";
import useClock from "./useClock";

const DAYS_AGO_OPTIONS = [0, 1, 2, 3, 4, 5];

export default function ExactTimeSheet({ title, initialTime, onChange, onClose }) {
  const { t } = useTranslation("assessment", { keyPrefix: "time" });
  const currentTime = useCurrentTime();
  const readClock = useClock();
  const [text, setText] = useState(initialTime ? moment(initialTime).format("HH:mm") : "");
  const [daysAgo, setDaysAgo] = useState(initialTime ? getDaysAgo(initialTime, currentTime) : 0);
  const [errorCode, setErrorCode] = useState(null);

  function changeText(nextText) {
    setText(nextText);
    setErrorCode(null);
  }

  function changeDay(nextDaysAgo) {
    setDaysAgo(nextDaysAgo);
    setErrorCode(null);
  }

  function confirmTime() {
    const { time, error } = parsePastTime(text, daysAgo, readClock());
    if (error) {
      setErrorCode(error);
      return;
    }
    onChange(time);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<Button label={t("confirm")} onPress={confirmTime} />}
    >
      <TextField
        label={t("clockTime")}
        placeholder={t("placeholder")}
        keyboardType={DATE_TIME_KEYBOARD_TYPE}
        returnKeyType="done"
        selectTextOnFocus
        value={text}
        error={errorCode && t(`errors.${errorCode}`)}
        onChangeText={changeText}
        onSubmitEditing={confirmTime}
      />
      <ChipGroup role="radiogroup" aria-label={t("day")}>
        {DAYS_AGO_OPTIONS.map((option) => (
          <Chip
            key={option}
            label={formatDay(moment(currentTime).subtract(option, "days"), currentTime)}
            isSelected={option === daysAgo}
            onPress={() => changeDay(option)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
