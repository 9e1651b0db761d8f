from functools import cache
from typing import Any

from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import Group

from tagtrail.accounts.models import User
from tagtrail.organisations.models import Organisation


def create_organisations(rows: list[dict[str, Any]]) -> None:
    organisations = {row["name"]: Organisation.objects.create(name=row["name"], requires_totp=False) for row in rows}
    for row in rows:
        organisation = organisations[row["name"]]
        organisation.partners.set(organisations[name] for name in row.get("partners", []))
        for facility_fields in row.get("facilities", []):
            organisation.facilities.create(**facility_fields)
        for unit_name in row.get("units", []):
            organisation.units.create(name=unit_name)


def create_users(rows: list[dict[str, Any]]) -> None:
    # Hashing is slow by design, and the demo accounts share a password.
    hash_password = cache(make_password)
    for row in rows:
        organisation = Organisation.objects.get(name=row["organisation"])
        user = User.objects.create(
            username=row["username"],
            password=hash_password(row["password"]),
            email=f"{row['username']}@tagtrail.example",
            display_name=row["displayName"],
            organisation=organisation,
            roles=row["roles"],
            facility=organisation.facilities.get(name=row["facility"]) if "facility" in row else None,
            unit=organisation.units.get(name=row["unit"]) if "unit" in row else None,
        )
        user.groups.set(Group.objects.get(name=name) for name in row.get("groups", []))
