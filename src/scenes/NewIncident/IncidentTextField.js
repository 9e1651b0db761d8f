import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import TextField from "~/components/TextField";

export default function IncidentTextField({ control, name, ...props }) {
  const { t } = useTranslation("newIncident");
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          label={t(`fields.${name}`)}
          value={field.value}
          error={error && t(`errors.${error.type}`, error.params)}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...props}
        />
      )}
    />
  );
}
