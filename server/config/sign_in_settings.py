"""The sign-in policy, which is the same in every environment. config.settings imports it."""

AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = ["allauth.account.auth_backends.AuthenticationBackend"]
LOGIN_REDIRECT_URL = "home"
LOGIN_URL = "account_login"

# The absolute limit of a console session. It outlasts a 24-hour shift, so that an inbox keeps alerting.
SESSION_COOKIE_AGE = 26 * 60 * 60
SESSION_EXPIRE_AT_BROWSER_CLOSE = True

MIN_PASSWORD_LENGTH = 12
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": MIN_PASSWORD_LENGTH},
    },
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["username", "email", "display_name"]},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

ACCOUNT_ADAPTER = "tagtrail.accounts.account_adapter.AccountAdapter"
ACCOUNT_EMAIL_UNKNOWN_ACCOUNTS = False
ACCOUNT_EMAIL_VERIFICATION = "none"
ACCOUNT_FORMS = {
    "change_password": "tagtrail.accounts.passwords.forms.PasswordChangeForm",
    "login": "tagtrail.accounts.forms.SignInForm",
    "reset_password": "tagtrail.accounts.passwords.forms.PasswordResetForm",
    "reset_password_from_key": "tagtrail.accounts.passwords.forms.PasswordSetupForm",
    "user_token": "tagtrail.accounts.passwords.forms.PasswordTokenForm",
}
ACCOUNT_LOGIN_METHODS = {"username", "email"}
# allauth's generator copies User.email to an EmailAddress row, which would keep a former address valid for resets.
ACCOUNT_PASSWORD_RESET_TOKEN_GENERATOR = "django.contrib.auth.tokens.PasswordResetTokenGenerator"  # noqa: S105
# A whole command post signs in from one IP address, so only the limits per account ("key") are strict.
# login_failed also counts incorrect authenticator and recovery codes.
ACCOUNT_RATE_LIMITS = {
    "login": "600/m/ip",
    "login_failed": "120/m/ip,10/5m/key",
    "reset_password": "60/m/ip,2/m/key",
    "reset_password_from_key": "120/m/ip",
}
ACCOUNT_SESSION_REMEMBER = False

MFA_ADAPTER = "tagtrail.accounts.totp.mfa_adapter.MFAAdapter"
MFA_FORMS = {"authenticate": "tagtrail.accounts.totp.forms.CodeForm"}
MFA_TOTP_ISSUER = "Tagtrail"
# Also accepts the adjacent 30 s periods: switching between apps in gloves is slow.
MFA_TOTP_TOLERANCE = 1

SOCIALACCOUNT_ADAPTER = "tagtrail.accounts.oidc_adapter.OIDCAdapter"
