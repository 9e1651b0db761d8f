import { useContext } from "react";
import { useController } from "react-hook-form";

import { FieldAccessContext } from "./FieldAccessContext";
import { getFieldName } from "./formValues";
import useInputLabel from "./useInputLabel";

/** Connects the input `name` to the form. `rules` are those of useController. */
export default function useInput(name, rules) {
  const { editableFields } = useContext(FieldAccessContext);
  const { field, fieldState } = useController({ name, rules });
  const label = useInputLabel(name);
  return {
    ...field,
    label,
    error: fieldState.error,
    isReadOnly: !editableFields.includes(getFieldName(name)),
  };
}
