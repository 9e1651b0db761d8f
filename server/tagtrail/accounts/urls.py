from allauth.account import views as allauth_views
from allauth.mfa.base.views import AuthenticateView
from allauth.socialaccount.providers.openid_connect.views import callback as handle_oidc_callback
from django.urls import include, path, re_path

from tagtrail.accounts.api.authorize import AuthorizeView
from tagtrail.accounts.api.profile import ProfileView
from tagtrail.accounts.api.tokens import RevokeView, TokenView
from tagtrail.accounts.passwords.views import PasswordChangeView, PasswordResetView
from tagtrail.accounts.totp.views import RemoveAuthenticatorView, ReplaceRecoveryCodesView, enrol_user
from tagtrail.accounts.views import show_security, sign_out

# allauth.urls is not included, because it also routes signup, email management and account linking.
page_patterns = [
    path("login/", allauth_views.LoginView.as_view(), name="account_login"),
    path("logout/", sign_out, name="account_logout"),
    path("inactive/", allauth_views.AccountInactiveView.as_view(), name="account_inactive"),
    path("security/", show_security, name="account_security"),
    path("password/change/", PasswordChangeView.as_view(), name="account_change_password"),
    path("password/reset/", PasswordResetView.as_view(), name="account_reset_password"),
    path("password/reset/done/", allauth_views.PasswordResetDoneView.as_view(), name="account_reset_password_done"),
    re_path(
        r"^password/set/(?P<uidb36>[0-9A-Za-z]+)-(?P<key>.+)/$",
        allauth_views.PasswordResetFromKeyView.as_view(),
        name="account_reset_password_from_key",
    ),
    path(
        "password/set/done/",
        allauth_views.PasswordResetFromKeyDoneView.as_view(),
        name="account_reset_password_from_key_done",
    ),
    path("totp/", AuthenticateView.as_view(), name="mfa_authenticate"),
    path("totp/enrol/", enrol_user, name="mfa_enrol"),
    path("totp/recovery-codes/", ReplaceRecoveryCodesView.as_view(), name="mfa_replace_recovery_codes"),
    path("totp/remove/", RemoveAuthenticatorView.as_view(), name="mfa_remove_authenticator"),
    path("oidc/<uuid:provider_id>/callback/", handle_oidc_callback, name="openid_connect_callback"),
]

urlpatterns = [
    path("accounts/", include(page_patterns)),
    path("auth/authorize", AuthorizeView.as_view()),
    path("auth/token", TokenView.as_view()),
    path("auth/revoke", RevokeView.as_view()),
    path("me", ProfileView.as_view()),
]
