from django.urls import path

from tagtrail.console.search.views import show_search

urlpatterns = [path("search", show_search, name="search")]
