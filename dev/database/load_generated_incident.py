"""Adds an incident of generated records to a database that holds the demo data, and prints the incident's id."""

import argparse
import sys

import django
from django.db import connection

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--record-count", type=int, required=True)
    parser.add_argument("--seed", type=int, default=1, help="determines every value except ids and the start time")
    arguments = parser.parse_args()

    # Models can be imported only after django.setup().
    django.setup()

    from generated_incident import create_generated_incident

    incident = create_generated_incident(record_count=arguments.record_count, seed=arguments.seed)
    # In a real incident, autovacuum updates the planner's statistics while the records arrive.
    with connection.cursor() as cursor:
        cursor.execute("VACUUM ANALYZE")
    sys.stdout.write(str(incident.id))
