import Notice from "~/components/Notice";
import { getFacilityWarnings } from "~/domain/facilityChoice";
import { formatFacilityWarning } from "~/i18n/formatFacilityWarning";

export default function FacilityWarnings({ facility, records }) {
  return getFacilityWarnings(facility, records).map((warning) => {
    const { title, message } = formatFacilityWarning(warning, facility);
    return <Notice key={title} testID="facility-warning" tone="warning" title={title} message={message} />;
  });
}
