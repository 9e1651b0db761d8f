import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import ScrollPage from "~/components/ScrollPage";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import Screen from "~/containers/Screen";
import useSyncStore from "~/hooks/useSyncStore";
import useUser from "~/hooks/useUser";

import IncidentTextField from "./IncidentTextField";
import TypeField from "./TypeField";
import useIncidentForm from "./useIncidentForm";

export default function NewIncident() {
  const { t } = useTranslation("newIncident");
  const user = useUser();
  const isOffline = useSyncStore((state) => state.isOffline);
  const { control, setFocus, submitForm, isSaving, saveError, discardDialog } = useIncidentForm();

  return (
    <Screen
      title={t("title")}
      subtitle={user.organisationName}
      footer={
        <>
          <SaveErrorNotice error={saveError} />
          <Button icon="check" label={t("submit")} isLoading={isSaving} onPress={submitForm} />
        </>
      }
    >
      <ScrollPage>
        <IncidentTextField
          control={control}
          name="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("locationText")}
        />
        <IncidentTextField control={control} name="locationText" returnKeyType="done" />
        <TypeField control={control} />
        {isOffline && <Notice tone="warning" icon="cloud-off-outline" message={t("offline")} />}
      </ScrollPage>
      {discardDialog}
    </Screen>
  );
}
