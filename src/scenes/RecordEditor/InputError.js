import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import FieldError from "~/components/FieldError";

import useInputLabel from "./useInputLabel";

export default function InputError({ name }) {
  const { t } = useTranslation("recordEditor");
  const label = useInputLabel(name);
  const error = useFormState({ name }).errors[name];
  return <FieldError message={error && t(`errors.${error.type}`, { label, ...error.params })} />;
}
