import { useTranslation } from "react-i18next";

import Row from "~/components/Row";
import SectionHeader from "~/components/SectionHeader";

import BelongingsChoice from "./BelongingsChoice";
import EtaField from "./EtaField";
import FacilityPicker from "./FacilityPicker";
import UnitField from "./UnitField";

/** `form` is the result of useNotificationForm. */
export default function NotificationFields({ form, incident }) {
  const { t } = useTranslation("notifyFacility");
  return (
    <>
      <SectionHeader title={t("destination")} />
      <FacilityPicker incident={incident} {...form.facilityField} />
      <Row minColumnWidth={140}>
        <EtaField {...form.etaField} />
        <UnitField incident={incident} {...form.unitField} />
      </Row>
      <BelongingsChoice {...form.belongingsField} />
    </>
  );
}
