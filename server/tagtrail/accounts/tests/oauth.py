"""The app's side of the authorization code flow."""

from urllib.parse import parse_qsl, urlencode, urlsplit

from tagtrail.accounts.tests.factories import PASSWORD

REDIRECT_URI = "tagtrail://auth"
# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def build_authorize_url(**overrides):
    query = {
        "client_id": "tagtrail",
        "response_type": "code",
        "redirect_uri": REDIRECT_URI,
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
        "state": "state-1",
    }
    return f"/auth/authorize?{urlencode(query | overrides)}"


def submit_login(client, login, password=PASSWORD, url="/accounts/login/"):
    return client.post(url, {"login": login, "password": password})


def authorize_user(client, user, **overrides):
    """Return the redirect to the app that follows a login of `user`."""
    login_url = client.get(build_authorize_url(**overrides)).url
    return client.get(submit_login(client, user.username, url=login_url).url)


def parse_redirect_query(response):
    return dict(parse_qsl(urlsplit(response["Location"]).query))


def post_form(client, path, **fields):
    return client.post(path, urlencode(fields), content_type="application/x-www-form-urlencoded")


def exchange_code(client, code, **overrides):
    grant = {"client_id": "tagtrail", "code": code, "code_verifier": CODE_VERIFIER, "redirect_uri": REDIRECT_URI}
    return post_form(client, "/auth/token", **{"grant_type": "authorization_code", **grant, **overrides})
