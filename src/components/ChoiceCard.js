import { joinSpokenParts } from "~/i18n/joinParts";

import Card from "./Card";
import Icon from "./Icon";
import SummaryRow from "./SummaryRow";

const INDICATOR_ICONS = {
  radio: { selected: "radiobox-marked", unselected: "radiobox-blank" },
  checkbox: { selected: "checkbox-marked", unselected: "checkbox-blank-outline" },
};

/** A full-width radio button or checkbox. `label` replaces the spoken `title` and `lines`. */
export default function ChoiceCard({
  role = "radio",
  title,
  lines = [],
  trailing,
  stacksBelowWidth,
  label,
  isSelected,
  ...props
}) {
  const icons = INDICATOR_ICONS[role];
  return (
    <Card
      role={role}
      label={label ?? joinSpokenParts(title, ...lines)}
      aria-checked={isSelected}
      isSelected={isSelected}
      {...props}
    >
      <SummaryRow
        leading={
          <Icon
            name={isSelected ? icons.selected : icons.unselected}
            color={isSelected ? "primary" : "muted"}
          />
        }
        title={title}
        lines={lines}
        trailing={trailing}
        stacksBelowWidth={stacksBelowWidth}
      />
    </Card>
  );
}
