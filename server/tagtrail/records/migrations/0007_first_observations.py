from django.db import migrations

# Earlier values were not stored, so the history of an existing record starts at its last edit.
CREATE_FIRST_OBSERVATIONS = """
    INSERT INTO records_observation (record_id, triage, vitals, created_by_id, observed_at, version)
    SELECT id, triage, vitals, updated_by_id, updated_at, version FROM records_trackingrecord
    ON CONFLICT DO NOTHING
"""


class Migration(migrations.Migration):
    dependencies = [("records", "0006_surge_workflows")]

    operations = [migrations.RunSQL(CREATE_FIRST_OBSERVATIONS, migrations.RunSQL.noop)]
