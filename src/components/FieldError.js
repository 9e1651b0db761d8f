import Text from "./Text";

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="secondary" color="error">
      {message}
    </Text>
  );
}
