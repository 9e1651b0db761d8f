import EmptyState from "~/components/EmptyState";

import SyncNowButton from "./SyncNowButton";

/** Replaces a list whose first download failed. */
export default function NotDownloadedState({ title, message }) {
  return (
    <EmptyState icon="cloud-off-outline" tone="warning" title={title} message={message}>
      <SyncNowButton variant="tonal" isCompact />
    </EmptyState>
  );
}
