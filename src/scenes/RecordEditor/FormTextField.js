import { useContext } from "react";
import { useFormContext } from "react-hook-form";

import TextField from "~/components/TextField";

import { FieldAccessContext } from "./FieldAccessContext";
import { getFieldName, TEXT_INPUT_NAMES } from "./formValues";
import useInput from "./useInput";

/** A text input whose return key moves to the next editable one. Its FormRow shows its error. */
export default function FormTextField({ name, rules, ...props }) {
  const { visibleFields, editableFields } = useContext(FieldAccessContext);
  const { setFocus } = useFormContext();
  const { ref, label, value, error, isReadOnly, onChange, onBlur } = useInput(name, rules);

  const nextInputName = TEXT_INPUT_NAMES.slice(TEXT_INPUT_NAMES.indexOf(name) + 1).find((inputName) => {
    const fieldName = getFieldName(inputName);
    return visibleFields.includes(fieldName) && editableFields.includes(fieldName);
  });
  const returnKeyProps = nextInputName && {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => setFocus(nextInputName),
  };

  return (
    <TextField
      ref={ref}
      label={label}
      value={value}
      isInvalid={Boolean(error)}
      readOnly={isReadOnly}
      onChangeText={onChange}
      onBlur={onBlur}
      {...returnKeyProps}
      {...props}
    />
  );
}
