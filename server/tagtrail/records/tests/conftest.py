from tagtrail.records.tests.fixtures import incident, post_assessment, put_record, record  # noqa: F401
