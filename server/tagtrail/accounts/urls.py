from allauth.account.views import AccountInactiveView, LoginView
from django.urls import path

from tagtrail.accounts.api.authorize import AuthorizeView
from tagtrail.accounts.api.profile import ProfileView
from tagtrail.accounts.api.tokens import RevokeView, TokenView

urlpatterns = [
    # allauth.urls is not included, because it also routes signup and email management.
    path("accounts/login/", LoginView.as_view(), name="account_login"),
    path("accounts/inactive/", AccountInactiveView.as_view(), name="account_inactive"),
    path("auth/authorize", AuthorizeView.as_view()),
    path("auth/token", TokenView.as_view()),
    path("auth/revoke", RevokeView.as_view()),
    path("me", ProfileView.as_view()),
]
