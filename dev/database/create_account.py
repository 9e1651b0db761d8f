"""Creates a supervisor in a new organisation. The only argument is the JSON object from e2e/support/accounts.js."""

import json
import sys

import django

if __name__ == "__main__":
    # Models can be imported only after django.setup().
    django.setup()

    from tagtrail.accounts.models import Role, User
    from tagtrail.organisations.models import Organisation, SignInMethod

    account = json.loads(sys.argv[1])
    organisation = Organisation(id=account["organisationId"], name="Lakeside Rescue")
    if provider := account.get("provider"):
        organisation.sign_in_method = SignInMethod.OIDC
        organisation.oidc_server_url = provider["issuer"]
        organisation.oidc_client_id = provider["clientId"]
        organisation.set_oidc_client_secret(provider["clientSecret"])
    organisation.save()

    User.objects.create_user(
        username=account["username"],
        email=account["email"],
        password=account["password"],
        display_name="Dana Cole",
        organisation=organisation,
        roles=[Role.SUPERVISOR],
    )
