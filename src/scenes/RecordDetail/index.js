import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ScrollPage from "~/components/ScrollPage";
import AssessmentCard from "~/containers/AssessmentCard";
import MissingRecordScreen from "~/containers/MissingRecordScreen";
import NextStepButton from "~/containers/NextStepButton";
import PhotoStrip from "~/containers/PhotoStrip";
import Screen from "~/containers/Screen";
import SyncBanner from "~/containers/SyncBanner";
import { canAssignUnit, canDeleteRecord, getEditableFields } from "~/domain/permissions";
import { getVisibleFields } from "~/domain/recordFields";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecord from "~/hooks/useRecord";
import useUser from "~/hooks/useUser";
import { getDisplayTag } from "~/i18n/formatRecord";

import ActionBar from "./ActionBar";
import Authorship from "./Authorship";
import BelongingsCard from "./BelongingsCard";
import DeleteAction from "./DeleteAction";
import DetailsCard from "./DetailsCard";
import { getRecordActions } from "./getRecordActions";
import IdentityCard from "./IdentityCard";
import OwnerCard from "./OwnerCard";
import RecordNotices from "./RecordNotices";
import StatusCard from "./StatusCard";
import VitalsCard from "./VitalsCard";

export default function RecordDetail() {
  const { t } = useTranslation("recordDetail");
  const navigation = useNavigation();
  const { recordId } = useRoute().params;
  const user = useUser();
  const incident = useOpenIncident();
  const record = useRecord(recordId);
  if (!record || !incident) return <MissingRecordScreen />;

  const isActive = incident.status === "active";
  const editableFields = isActive ? getEditableFields(user, record) : [];
  const actions = getRecordActions(user, record, incident);
  const assessmentsNewestFirst = [...record.assessments].reverse();
  const editAction = {
    icon: "pencil",
    label: t("common:edit"),
    onPress: () => navigation.navigate("RecordEditor", { recordId }),
  };

  return (
    <Screen
      title={getDisplayTag(record) ?? t("noTag")}
      subtitle={incident.name}
      headerActions={[editableFields.length > 0 && editAction]}
      footer={
        actions.length > 0 && (
          <>
            <NextStepButton record={record} />
            <ActionBar actions={actions} />
          </>
        )
      }
    >
      <SyncBanner />
      <ScrollPage>
        <RecordNotices record={record} />
        <IdentityCard
          record={record}
          canChangeTriage={editableFields.includes("triage")}
          isIncidentActive={isActive}
        />
        <StatusCard
          record={record}
          incident={incident}
          canAssign={isActive && record.status !== "discharged" && canAssignUnit(user)}
        />
        {getVisibleFields(record).includes("ownerId") && (
          <OwnerCard record={record} canChangeOwner={editableFields.includes("ownerId")} />
        )}
        <VitalsCard record={record} />
        {assessmentsNewestFirst.map((assessment) => (
          <AssessmentCard key={assessment.id} assessment={assessment} />
        ))}
        <BelongingsCard record={record} />
        <PhotoStrip record={record} />
        <DetailsCard record={record} />
        <Authorship record={record} />
        {isActive && canDeleteRecord(user, record) && <DeleteAction record={record} />}
      </ScrollPage>
    </Screen>
  );
}
