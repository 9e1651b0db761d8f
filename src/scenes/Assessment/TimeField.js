import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Chip from "~/components/Chip";
import ChipGroup from "~/components/ChipGroup";
import FieldButton from "~/components/FieldButton";
import useCurrentTime from "~/hooks/useCurrentTime";

import ExactTimeSheet from "./ExactTimeSheet";
import { formatPastTime, formatTimeAgo } from "./formatPastTime";
import { buildPresetTime } from "./formValues";
import useClock from "./useClock";

/** Sets a past time with one of `presetMinutes` before now, or exactly in a sheet. */
export default function TimeField({ name, presetMinutes, canBeUnknown = false }) {
  const { t } = useTranslation("assessment");
  const { value, onChange } = useController({ name }).field;
  const readClock = useClock();
  // Against a tick that precedes the tap, "2 h ago" would round down to "1 h ago".
  const currentTime = Math.max(useCurrentTime(), value?.enteredAtMs ?? 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`question.${name}`);
  const isUnknown = value?.time === null;
  const timeText = value?.time ? formatPastTime(value.time, currentTime) : "";

  function selectPreset(minutesAgo) {
    onChange(buildPresetTime(minutesAgo, readClock()));
  }

  function selectTime(time) {
    onChange({ time, enteredAtMs: readClock() });
  }

  return (
    <>
      <FieldButton
        label={label}
        text={isUnknown ? t("common:unknown") : timeText}
        icon="clock-edit-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      <ChipGroup role="radiogroup" aria-label={label}>
        {presetMinutes.map((minutesAgo) => (
          <Chip
            key={minutesAgo}
            label={formatTimeAgo(buildPresetTime(minutesAgo, currentTime).time, currentTime)}
            isSelected={value?.minutesAgo === minutesAgo}
            onPress={() => selectPreset(minutesAgo)}
          />
        ))}
        {canBeUnknown && (
          <Chip label={t("common:unknown")} isSelected={isUnknown} onPress={() => selectTime(null)} />
        )}
      </ChipGroup>
      {isSheetOpen && (
        <ExactTimeSheet
          title={label}
          initialTime={value?.time}
          onChange={selectTime}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
