import permissionCases from "../../contracts/permissions.json";
import {
  canAssess,
  canAssignUnit,
  canCloseIncident,
  canCreateIncident,
  canCreateRecord,
  canDeleteRecord,
  canNotify,
  canReply,
  canTakePhoto,
  canViewRecord,
  getEditableFields,
} from "./permissions";

const createFieldPredicate = (field) => (user, record) => getEditableFields(user, record).includes(field);

const PREDICATE_BY_ACTION = {
  view: canViewRecord,
  create: canCreateRecord,
  changeTriage: createFieldPredicate("triage"),
  editIdentity: createFieldPredicate("firstName"),
  editVitals: createFieldPredicate("vitals"),
  editNotes: createFieldPredicate("notes"),
  delete: canDeleteRecord,
  assignUnit: canAssignUnit,
  assess: canAssess,
  takePhoto: canTakePhoto,
  notify: canNotify,
  reply: canReply,
  createIncident: canCreateIncident,
  closeIncident: canCloseIncident,
};

test.each(permissionCases)("$name", ({ user, record, incident, action, allowed }) => {
  expect(PREDICATE_BY_ACTION[action](user, incident ?? record)).toBe(allowed);
});
