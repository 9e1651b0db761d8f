import { waitForValue } from "../support/waitForValue";
import { markText } from "./markers";

const REMINDER_TASK = "tagtrail.records.tasks.send_reminders";

/** The task sends its email, and then fails with a database error that quotes a marked row. */
export async function runFailingReminderTask({ runStatement, queueTask, worker }) {
  await runStatement(
    `UPDATE records_notification SET delivered_at = now() - interval '11 minutes', reply = '${markText("reply")}'`,
  );
  await runStatement("ALTER TABLE records_notification ADD CHECK (reminder_sent_at IS NULL)");
  await queueTask(REMINDER_TASK);
  await waitForValue(() => worker.readLog().includes("IntegrityError"), true);
}
