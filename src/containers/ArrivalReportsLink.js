import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import useReviewableArrivalReports from "~/hooks/useReviewableArrivalReports";

/** Renders nothing unless the open incident has arrival reports for the user to review. */
export default function ArrivalReportsLink() {
  const { t } = useTranslation("arrivals");
  const navigation = useNavigation();
  const count = useReviewableArrivalReports().length;
  if (count === 0) return null;
  return (
    <Button
      isCompact
      icon="walk"
      label={t("review.link", { count })}
      onPress={() => navigation.navigate("ArrivalReports")}
    />
  );
}
