// Reads PostgreSQL directly, so that no serializer or selector of the server can hide a loss.
import { openSqlSession } from "../support/openSqlSession";

const CREATE_HISTORY_SQL = `
  CREATE TABLE row_history (position bigserial, row_id uuid, data jsonb, PRIMARY KEY (row_id, position));
  CREATE FUNCTION log_row() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN INSERT INTO row_history (row_id, data) VALUES (NEW.id, to_jsonb(NEW)); RETURN NULL; END $$;
  CREATE TRIGGER log_row AFTER INSERT OR UPDATE ON records_trackingrecord FOR EACH ROW EXECUTE FUNCTION log_row();
  CREATE TRIGGER log_row AFTER INSERT OR UPDATE ON records_notification FOR EACH ROW EXECUTE FUNCTION log_row();`;

const SELECT_RECORDS_SQL = `
  SELECT to_jsonb(record) || jsonb_build_object(
    'history', ARRAY(SELECT data FROM row_history WHERE row_id = record.id ORDER BY position),
    'observations', ARRAY(SELECT child FROM records_observation child WHERE record_id = record.id ORDER BY version),
    'photos', ARRAY(SELECT child FROM records_photo child WHERE record_id = record.id),
    'status_events', ARRAY(SELECT child FROM records_statusevent child WHERE record_id = record.id),
    'notifications', ARRAY(
      SELECT to_jsonb(child) || jsonb_build_object(
        'history', ARRAY(SELECT data FROM row_history WHERE row_id = child.id ORDER BY position))
      FROM records_notification child WHERE record_id = record.id))
  FROM records_trackingrecord record`;

const EXPIRE_INCIDENT_SQL = `
  UPDATE incidents_incident SET status = 'closed', closed_at = now() - interval '30 days'`;

/** Logs each committed state of a record or notification, so that an overwritten marker remains countable. */
export const createRowHistory = (env) => runSql(env, CREATE_HISTORY_SQL);

/** Resolves with the incident's record rows, deleted ones included, each with its history and child rows. */
export const readRecordRows = async (env, incidentId) =>
  (await runSql(env, `${SELECT_RECORDS_SQL} WHERE incident_id = '${incidentId}'`)).flat();

/** Removes the incident from every download, which keeps the cost of a round constant. */
export const expireIncident = (env, incidentId) =>
  runSql(env, `${EXPIRE_INCIDENT_SQL} WHERE id = '${incidentId}'`);

async function runSql(env, sql) {
  const session = openSqlSession(env);
  try {
    return await session.runStatement(sql);
  } finally {
    await session.close();
  }
}
