import Notice from "~/components/Notice";
import useFacilityWarnings from "~/hooks/useFacilityWarnings";

export default function FacilityWarnings({ facility, records }) {
  return useFacilityWarnings(facility, records).map(({ title, message }) => (
    <Notice key={title} testID="facility-warning" tone="warning" title={title} message={message} />
  ));
}
