import Text from "./Text";
import useAnnouncement from "./useAnnouncement";

export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="secondary" color="error">
      {message}
    </Text>
  );
}
