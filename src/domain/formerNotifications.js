const RETENTION_MS = 12 * 3_600_000;
// A resend has a successor at the same facility, and a superseded notification was never shown there.
const SILENT_CANCELLATION_REASONS = ["resent", "superseded"];

/**
 * Returns the last notification to `facilityId` of each patient who recently stopped being expected
 * there, newest first. `records` take precedence over the downloaded `notifications`, because they
 * include unsent replies.
 */
export function getFormerNotifications({ facilityId, notifications, records, currentTime }) {
  const embeddedNotifications = records.flatMap((record) => {
    const tagNumber = record.tagNumber ?? record.duplicateTagNumber;
    return record.notifications.map((notification) => ({ ...notification, recordId: record.id, tagNumber }));
  });
  const latestByRecordId = new Map(
    [...[...notifications].reverse(), ...embeddedNotifications]
      .filter((notification) => notification.facilityId === facilityId)
      .filter(({ cancellationReason }) => !SILENT_CANCELLATION_REASONS.includes(cancellationReason))
      .map((notification) => [notification.recordId, notification]),
  );
  for (const record of records) {
    if (record.destinationFacilityId === facilityId) latestByRecordId.delete(record.id);
  }

  return [...latestByRecordId.values()]
    .filter(({ status }) => status === "diverted" || status === "cancelled")
    .filter((notification) => currentTime - getEndTime(notification) < RETENTION_MS)
    .sort((first, second) => getEndTime(second) - getEndTime(first));
}

function getEndTime({ cancelledAt, repliedAt, sentAt }) {
  return Date.parse(cancelledAt ?? repliedAt ?? sentAt);
}
