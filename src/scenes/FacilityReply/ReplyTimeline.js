import Card from "~/components/Card";
import Timeline from "~/components/Timeline";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDirectoryStore from "~/hooks/useDirectoryStore";

import { buildReplySteps } from "./buildReplySteps";
import useFacilityName from "./useFacilityName";

export default function ReplyTimeline({ notification }) {
  const currentTime = useCurrentTime();
  const facilityName = useFacilityName(notification.facilityId);
  const unitName = useDirectoryStore(
    (state) => state.units.find(({ id }) => id === notification.unitId)?.name,
  );
  return (
    <Card testID="reply-timeline">
      <Timeline steps={buildReplySteps({ notification, facilityName, unitName, currentTime })} />
    </Card>
  );
}
