import { View } from "react-native";

import TextField from "./TextField";
import Touchable from "./Touchable";

/** Looks like a TextField that holds `text`, and opens a picker. */
export default function FieldButton({ label, text, icon, error, disabled = false, style, ...props }) {
  return (
    <Touchable label={text ? `${label}, ${text}` : label} disabled={disabled} style={style} {...props}>
      <View aria-hidden pointerEvents="none">
        <TextField
          label={label}
          value={text}
          error={error}
          readOnly={disabled}
          editable={false}
          tabIndex={-1}
          action={disabled ? undefined : { icon }}
        />
      </View>
    </Touchable>
  );
}
