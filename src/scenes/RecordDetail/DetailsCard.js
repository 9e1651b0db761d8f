import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import SectionHeader from "~/components/SectionHeader";
import Text from "~/components/Text";
import { formatDateOfBirth } from "~/domain/dateOfBirth";

// The header of a narrow screen truncates a longer tag number.
const MAX_HEADER_TAG_LENGTH = 10;

// A resolution of about one metre.
const COORDINATE_DECIMAL_PLACES = 5;

/** Lists the populated fields that no other card shows. */
export default function DetailsCard({ record: { kind, tagNumber, dob, address, notes, location } }) {
  const { t } = useTranslation("domain");
  const longTagNumber = tagNumber?.length > MAX_HEADER_TAG_LENGTH ? tagNumber : null;
  const textByField = {
    tagNumber: longTagNumber,
    dob: formatDateOfBirth(dob),
    address,
    notes,
    location: location && formatCoordinates(location),
  };
  const entries = Object.entries(textByField).filter(([, text]) => text);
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

function formatCoordinates({ latitude, longitude }) {
  return [latitude, longitude].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_PLACES)).join(", ");
}
