import { useTranslation } from "react-i18next";
import { ThemeProvider } from "react-native-paper";

import Banner from "~/components/Banner";
import { DARK_THEME } from "~/theme";

import formatTargetName from "./formatTargetName";

/** Reports a failed save, otherwise a skipped target, otherwise the last entry. */
export default function OutcomeBanner({ failedTriage, skippedTarget, lastEntry, onSelectTarget }) {
  const { t } = useTranslation("rapidTriage");

  if (failedTriage) {
    const title = t("notSaved", { triage: t(`domain:triage.${failedTriage}`) });
    return <Banner tone="error" icon="alert-circle" title={title} />;
  }
  if (skippedTarget) {
    return (
      <Banner
        tone="warning"
        icon="alert"
        title={t("skipped", { name: formatTargetName(skippedTarget) })}
        action={{ label: t("restore"), onPress: () => onSelectTarget(skippedTarget) }}
      />
    );
  }
  if (!lastEntry) return null;
  return (
    <ThemeProvider theme={DARK_THEME}>
      <Banner
        tone="neutral"
        icon="check-circle"
        title={t("saved", {
          name: formatTargetName(lastEntry),
          triage: t(`domain:triage.${lastEntry.triage}`),
        })}
        action={{ label: t("change"), onPress: () => onSelectTarget(lastEntry) }}
      />
    </ThemeProvider>
  );
}
