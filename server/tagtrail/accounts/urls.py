from allauth.account.views import AccountInactiveView, LoginView, PasswordChangeView, PasswordResetFromKeyView
from django.urls import path, re_path

from tagtrail.accounts.api.authorize import AuthorizeView
from tagtrail.accounts.api.profile import ProfileView
from tagtrail.accounts.api.tokens import RevokeView, TokenView
from tagtrail.accounts.views import sign_out

urlpatterns = [
    # allauth.urls is not included, because it also routes signup and email management.
    path("accounts/login/", LoginView.as_view(), name="account_login"),
    path("accounts/inactive/", AccountInactiveView.as_view(), name="account_inactive"),
    path("accounts/logout/", sign_out, name="account_logout"),
    path("accounts/password/change/", PasswordChangeView.as_view(), name="account_change_password"),
    re_path(
        r"^accounts/password/set/(?P<uidb36>[0-9a-f]{32})-(?P<key>.+)/$",
        PasswordResetFromKeyView.as_view(),
        name="account_reset_password_from_key",
    ),
    path("auth/authorize", AuthorizeView.as_view()),
    path("auth/token", TokenView.as_view()),
    path("auth/revoke", RevokeView.as_view()),
    path("me", ProfileView.as_view()),
]
