import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { mapCapacityCategories, parseCapacity } from "~/domain/capacity";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useDiscardPrompt from "~/hooks/useDiscardPrompt";
import useSaveAction from "~/hooks/useSaveAction";

/** `capacity` is the facility's current statement for `incidentId`, if it has one. */
export default function useCapacityForm(incidentId, capacity) {
  const { control, formState, handleSubmit } = useForm({
    values: mapCapacityCategories((triage) => String(capacity?.[triage] ?? 0)),
    // An edited figure survives a change of incident and a colleague's statement.
    resetOptions: { keepDirtyValues: true },
  });
  const navigation = useNavigation();
  const stateCapacity = useDirectoryStore((state) => state.stateCapacity);
  const { runSave, isSaving, saveError } = useSaveAction();
  const { discardDialog, skipDiscardPrompt } = useDiscardPrompt(
    Object.values(formState.dirtyFields).some(Boolean),
  );

  async function saveCapacity(values) {
    const limits = mapCapacityCategories((triage) => parseCapacity(values[triage]));
    await stateCapacity(incidentId, limits);
    skipDiscardPrompt();
    navigation.goBack();
  }

  const submitForm = handleSubmit((values) => runSave(() => saveCapacity(values)));
  return { control, submitForm, isSaving, saveError, discardDialog };
}
