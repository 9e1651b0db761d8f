import { useTranslation } from "react-i18next";
import { ThemeProvider } from "react-native-paper";

import Notice from "~/components/Notice";
import { DARK_THEME } from "~/theme";

const ICONS_BY_MODE = { tag: "barcode-scan", licence: "card-account-details-outline" };

export default function ScanHint({ mode }) {
  const { t } = useTranslation("scanner");
  return (
    <ThemeProvider theme={DARK_THEME}>
      <Notice tone="neutral" icon={ICONS_BY_MODE[mode]} message={t(`hint.${mode}`)} />
    </ThemeProvider>
  );
}
