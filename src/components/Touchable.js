import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a role, a spoken `label` and pressed feedback. */
export default function Touchable({ role = "button", label, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
