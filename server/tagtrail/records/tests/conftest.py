from tagtrail.records.tests.fixtures import incident, put_record  # noqa: F401
