import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { INCIDENT_TYPES } from "~/domain/enums";
import { MAX_TEXT_LENGTH } from "~/domain/limits";
import createFormResolver from "~/hooks/createFormResolver";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useDiscardPrompt from "~/hooks/useDiscardPrompt";
import useSaveAction from "~/hooks/useSaveAction";
import useSelectIncident from "~/hooks/useSelectIncident";

const DEFAULT_VALUES = { name: "", type: "mci", locationText: "" };

const resolver = createFormResolver({
  type: "object",
  properties: {
    name: { type: "string", pattern: "\\S", maxLength: MAX_TEXT_LENGTH },
    type: { enum: INCIDENT_TYPES },
    locationText: { type: "string", maxLength: MAX_TEXT_LENGTH },
  },
});

export default function useIncidentForm() {
  const { control, formState, handleSubmit, setFocus } = useForm({ defaultValues: DEFAULT_VALUES, resolver });
  const navigation = useNavigation();
  const createIncident = useDirectoryStore((state) => state.createIncident);
  const selectIncident = useSelectIncident();
  const { runSave, isSaving, saveError } = useSaveAction();
  const { discardDialog, skipDiscardPrompt } = useDiscardPrompt(formState.isDirty);

  async function saveIncident({ name, type, locationText }) {
    const incidentId = await createIncident({ name: name.trim(), type, locationText: locationText.trim() });
    skipDiscardPrompt();
    // A second submission would duplicate the incident, so a failure to open it returns to the
    // picker, which lists it.
    await selectIncident(incidentId).catch(() => navigation.goBack());
  }

  // A second tap during the closing transition would create a second incident.
  const submitForm = handleSubmit((values) => navigation.isFocused() && runSave(() => saveIncident(values)));
  return { control, setFocus, submitForm, isSaving, saveError, discardDialog };
}
