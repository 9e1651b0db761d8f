import { useState } from "react";
import { Keyboard } from "react-native";

import FieldButton from "./FieldButton";
import SelectSheet from "./SelectSheet";

/** `options` are `{value, label, description?}`. */
export default function SelectField({ label, options, value, onChange, ...props }) {
  const [isOpen, setIsOpen] = useState(false);

  function openOptions() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <FieldButton
        label={label}
        text={options.find((option) => option.value === value)?.label ?? ""}
        icon="menu-down"
        onPress={openOptions}
        {...props}
      />
      <SelectSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
