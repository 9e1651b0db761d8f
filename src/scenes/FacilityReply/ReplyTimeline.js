import Card from "~/components/Card";
import Timeline from "~/components/Timeline";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDirectoryNames from "~/hooks/useDirectoryNames";

import { buildReplySteps } from "./buildReplySteps";

export default function ReplyTimeline({ notification }) {
  const currentTime = useCurrentTime();
  const { getFacilityName, getUnitName } = useDirectoryNames();
  const steps = buildReplySteps({
    notification,
    facilityName: getFacilityName(notification.facilityId),
    unitName: getUnitName(notification.unitId),
    currentTime,
  });
  return (
    <Card testID="reply-timeline">
      <Timeline steps={steps} />
    </Card>
  );
}
