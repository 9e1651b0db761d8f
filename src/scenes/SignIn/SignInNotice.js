import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";

export default function SignInNotice({ signInError, unsentCount }) {
  const { t } = useTranslation("signIn");
  const pluralOptions = { count: unsentCount };

  if (signInError) {
    return <Notice tone="error" title={t("errorTitle")} message={t(signInError, pluralOptions)} />;
  }
  if (unsentCount > 0) {
    return (
      <Notice
        tone="warning"
        title={t("unsentTitle", pluralOptions)}
        message={t("unsentMessage", pluralOptions)}
      />
    );
  }
  return null;
}
