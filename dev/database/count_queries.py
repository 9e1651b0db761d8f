"""Runs API requests in this process, and prints the SQL query count of each as JSON."""

import argparse
import json
import sys
import uuid

import django
from django.db import connection
from django.test import Client
from django.test.utils import CaptureQueriesContext
from rest_framework.status import is_success

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("access_token")
    parser.add_argument("requests", type=json.loads, help="a JSON array of {method, url, data}")
    arguments = parser.parse_args()

    django.setup()

    client = Client(headers={"Host": "localhost", "Authorization": f"Bearer {arguments.access_token}"})
    query_counts = []
    for request in arguments.requests:
        method, url, body = request["method"], request["url"], json.dumps(request.get("data"))
        headers = {"Idempotency-Key": str(uuid.uuid4())}
        with CaptureQueriesContext(connection) as queries:
            response = client.generic(method, url, body, "application/json", headers=headers)
        if not is_success(response.status_code):
            sys.exit(f"{method} {url} returned {response.status_code}.")
        query_counts.append(len(queries))
    json.dump(query_counts, sys.stdout)
