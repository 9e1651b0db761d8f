import django.contrib.postgres.indexes
import django.db.models.functions.comparison
import django.db.models.functions.text
from django.conf import settings
from django.contrib.postgres.operations import CreateExtension, TrigramExtension, UnaccentExtension
from django.db import migrations, models

import tagtrail.records.search_expressions

# An index needs an IMMUTABLE function, which unaccent is not. A RETURN body binds its names at creation,
# so a restore with an empty search_path still builds the indexes.
CREATE_FUNCTION_SQL = """
CREATE FUNCTION normalize_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(replace(lower(unaccent('unaccent', value)), '''', ''), '[[:punct:][:space:]]+', ' ', 'g')
"""


class Migration(migrations.Migration):
    dependencies = [
        ("incidents", "0001_initial"),
        ("organisations", "0003_sign_in_policy"),
        ("records", "0003_handover"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        # These extensions are trusted: the database's owner can create them without being a superuser.
        TrigramExtension(),
        UnaccentExtension(),
        CreateExtension("fuzzystrmatch"),
        migrations.RunSQL(CREATE_FUNCTION_SQL, reverse_sql="DROP FUNCTION normalize_search_text"),
        migrations.AddIndex(
            model_name="trackingrecord",
            index=django.contrib.postgres.indexes.GinIndex(
                django.contrib.postgres.indexes.OpClass(
                    tagtrail.records.search_expressions.NormalizeSearchText(
                        django.db.models.functions.text.Concat("first_name", models.Value(" "), "last_name")
                    ),
                    name="gin_trgm_ops",
                ),
                name="record_search_name",
            ),
        ),
        migrations.AddIndex(
            model_name="trackingrecord",
            index=django.contrib.postgres.indexes.GinIndex(
                django.contrib.postgres.indexes.OpClass(
                    django.db.models.functions.text.Replace(
                        tagtrail.records.search_expressions.NormalizeSearchText(
                            django.db.models.functions.comparison.Coalesce("tag_number", "duplicate_tag_number")
                        ),
                        models.Value(" "),
                        output_field=models.TextField(),
                    ),
                    name="gin_trgm_ops",
                ),
                name="record_search_tag",
            ),
        ),
    ]
