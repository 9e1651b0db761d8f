"""Creates colleagues of the demo responder, each with a device session, and prints their access tokens as JSON."""

import argparse
import json
import sys
import uuid

import django

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("roles", nargs="+", help="the role of each user")
    arguments = parser.parse_args()

    # Models can be imported only after django.setup().
    django.setup()

    from rest_framework_simplejwt.tokens import AccessToken

    from tagtrail.accounts.models import DeviceSession, User
    from tagtrail.accounts.tokens import encode_token

    organisation = User.objects.get(username="responder").organisation
    access_tokens = []
    for index, role in enumerate(arguments.roles):
        user = User.objects.create_user(
            username=uuid.uuid4().hex, display_name=f"Crew member {index}", organisation=organisation, roles=[role]
        )
        session = DeviceSession.objects.create(user=user, auth_hash=user.get_session_auth_hash())
        access_tokens.append(encode_token(AccessToken, session))
    json.dump(access_tokens, sys.stdout)
