// Runs in a child process, because Node reads TZ once per process. Its only argument is a JSON object.
import { getEditedFields, toFormValues, toRecordFields } from "~/scenes/RecordEditor/formValues";

import { openPhone } from "../../support/openPhone";

/** Saves `inputs` as the record editor does, and resolves with the date of birth that the editor then shows. */
async function editRecord({ serverUrl, account, incidentId, tagNumber, inputs }) {
  const phone = await openPhone({ serverUrl, account });
  await phone.openIncident(incidentId);
  await phone.syncNow();

  const record = await phone.findRecordByTag(tagNumber);
  const values = { ...toFormValues(record ?? { tagNumber }), ...inputs };
  if (record) await phone.updateRecord(record, getEditedFields(record, values, Date.now()));
  else await phone.createRecord(toRecordFields(values, Date.now()));
  await phone.syncNow();

  const displayedDob = toFormValues(await phone.findRecordByTag(tagNumber)).dob;
  await phone.close();
  return { displayedDob, utcOffsetHours: -new Date().getTimezoneOffset() / 60 };
}

// The server holds the phone's long polls for 25 s, and their sockets would delay the exit.
editRecord(JSON.parse(process.argv[2])).then((result) =>
  process.stdout.write(JSON.stringify(result), () => process.exit()),
);
