"""Loads dev/accounts.json and dev/demo-data into a database that has no organisation yet."""

import django
from django.db import transaction

if __name__ == "__main__":
    # Models can be imported only after django.setup().
    django.setup()

    from demo_assessments import create_assessments
    from demo_directory import create_organisations, create_users
    from demo_facilities import create_arrival_reports, create_capacities
    from demo_files import read_json_rows
    from demo_handovers import create_handovers
    from demo_incidents import create_incidents
    from tagtrail.organisations.models import Organisation

    if not Organisation.objects.exists():
        with transaction.atomic():
            create_organisations(read_json_rows("demo-data/organisations.json"))
            create_users(read_json_rows("accounts.json"))
            create_incidents()
            create_assessments()
            create_handovers()
            create_capacities()
            create_arrival_reports()
