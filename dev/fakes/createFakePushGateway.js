import { applyReply } from "~/domain/handover";

/** A PushGateway that emits only the messages that a test scripts, and only once registered. */
export function createFakePushGateway() {
  const listeners = new Set();
  let isRegistered = false;

  function emitMessage(message) {
    if (isRegistered) listeners.forEach((listener) => listener(message));
  }

  return {
    register() {
      isRegistered = true;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage,

    /** Scripts a facility's reply to the record's last notification on the in-memory `server`, and pushes it. */
    emitReply(server, { recordId, status, reply = null }) {
      const record = server.getRecord(recordId);
      const replyFields = {
        status,
        reply,
        repliedBy: null,
        repliedByName: null,
        repliedAt: new Date().toISOString(),
      };
      server.addRecord(applyReply(record, record.notifications.at(-1).id, replyFields));
      emitMessage({ incidentIds: [record.incidentId] });
    },
  };
}
