import { useTranslation } from "react-i18next";

import Badge from "~/components/Badge";
import { useTheme } from "~/theme";

export default function TriageBadge({ triage, style }) {
  const { t } = useTranslation("domain");
  const colors = useTheme().triage[triage];
  return <Badge label={t(`triage.${triage}`)} colors={colors} style={style} />;
}
