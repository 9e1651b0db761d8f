import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import SectionHeader from "~/components/SectionHeader";
import Text from "~/components/Text";
import { formatDateOfBirth } from "~/domain/dateOfBirth";

/** Lists the populated fields that no other card shows. */
export default function DetailsCard({ record: { kind, dob, address, notes } }) {
  const { t } = useTranslation("domain");
  const entries = Object.entries({ dob: formatDateOfBirth(dob), address, notes }).filter(([, text]) => text);
  if (entries.length === 0) return null;

  return (
    <Card>
      {entries.map(([field, text]) => (
        <View key={field}>
          <SectionHeader title={t(`field.${field}`, { context: kind })} />
          <Text>{text}</Text>
        </View>
      ))}
    </Card>
  );
}
