import { applyNotification, applyReply, applyStatusEvent, findNotification } from "~/domain/handover";
import { PENDING_NOTIFICATION_FIELDS } from "~/domain/notifications";
import {
  canAssess,
  canAssignUnit,
  canMakeTransition,
  canNotify,
  canReply,
  canTakePhoto,
} from "~/domain/permissions";
import { getEffectiveStatusEvents } from "~/domain/status";

/**
 * @typedef {object} LostWrite A write that a stored record shows and the restored server lacks.
 * @property {string} entity That of the outbox item which repeats the write.
 * @property {object} value The lost entity, as the server had sent it.
 */

const RULES_BY_ENTITY = {
  assessment: {
    ...buildChildRules("assessments"),
    isPermitted: canAssess,
    payloadFields: ["id", "type", "answers", "onsetTime", "createdAt"],
  },
  photo: {
    ...buildChildRules("photos"),
    isPermitted: canTakePhoto,
    payloadFields: ["id", "recordId", "caption", "width", "height", "takenAt"],
  },
  notification: {
    isPresent: (record, { id }) => Boolean(findNotification(record, id)),
    applyValue: (record, value) => applyNotification(record, { ...value, ...PENDING_NOTIFICATION_FIELDS }),
    isPermitted: canNotify,
    payloadFields: ["id", "facilityId", "etaMinutes", "unitId", "assessmentIds", "triage", "sentAt"],
  },
  reply: {
    isPresent(record, { id, status }) {
      const stored = findNotification(record, id);
      return status === "confirmed" ? Boolean(stored?.repliedAt) : stored?.status === status;
    },
    applyValue: (record, value) => applyReply(record, value.id, value),
    isPermitted: canReply,
    payloadFields: ["notificationId", "status", "reply", "repliedAt"],
  },
  statusEvent: {
    // A user can have repeated the transition since the restore.
    isPresent: (record, { id, from, to, at }) =>
      record.statusEvents.some(
        (event) => event.id === id || (event.from === from && event.to === to && !isBefore(event.at, at)),
      ),
    applyValue: (record, value) =>
      getEffectiveStatusEvents(record).some(({ at }) => isBefore(value.at, at))
        ? record
        : applyStatusEvent(record, value),
    isPermitted: canMakeTransition,
    payloadFields: ["id", "from", "to", "at", "facilityId", "unitId", "disposition"],
  },
  assignment: {
    isPresent: (record, { unitId }) => record.unitId === unitId,
    // An assignment has no timestamp, so it replaces only a unit that is known to precede it.
    applyValue: (record, { unitId, formerUnitIds }) =>
      [null, ...formerUnitIds].includes(record.unitId) ? { ...record, unitId } : record,
    isPermitted: canAssignUnit,
    payloadFields: ["unitId"],
  },
};

export function hasWrite(record, { entity, value }) {
  return RULES_BY_ENTITY[entity].isPresent(record, value);
}

/** Returns `record` itself if it already has `write`, or if its state does not allow it. */
export function applyWrite(record, write) {
  return hasWrite(record, write) ? record : RULES_BY_ENTITY[write.entity].applyValue(record, write.value);
}

export function canRepeatWrite(user, record, write) {
  const { isPermitted } = RULES_BY_ENTITY[write.entity];
  return isPermitted(user, record, write.value) && applyWrite(record, write) !== record;
}

/** Returns the payload of the outbox item with which `user` repeats the write. */
export function buildWritePayload(user, { entity, value }) {
  const source = canAssignUnit(user) ? value : { ...value, unitId: null };
  return Object.fromEntries(RULES_BY_ENTITY[entity].payloadFields.map((field) => [field, source[field]]));
}

function buildChildRules(listName) {
  return {
    isPresent: (record, value) => record[listName].some(({ id }) => id === value.id),
    applyValue: (record, value) => ({ ...record, [listName]: [...record[listName], value] }),
  };
}

function isBefore(firstTimestamp, secondTimestamp) {
  return Date.parse(firstTimestamp) < Date.parse(secondTimestamp);
}
