import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatClockTime } from "~/i18n/formatTime";

const TEXT_PROPS = { variant: "secondary", color: "muted", align: "center" };

export default function Authorship({ record: { createdByName, createdAt, updatedByName, updatedAt } }) {
  const { t } = useTranslation("recordDetail");
  const currentTime = useCurrentTime();

  return (
    <View>
      <Text {...TEXT_PROPS}>
        {t("createdBy", { name: createdByName, time: formatClockTime(createdAt, currentTime) })}
      </Text>
      {updatedAt !== createdAt && (
        <Text {...TEXT_PROPS}>
          {t("updatedBy", { name: updatedByName, time: formatClockTime(updatedAt, currentTime) })}
        </Text>
      )}
    </View>
  );
}
