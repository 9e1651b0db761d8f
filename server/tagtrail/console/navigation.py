from dataclasses import dataclass

from django.urls import reverse

from tagtrail.accounts.models import User
from tagtrail.console import access


@dataclass(frozen=True)
class Section:
    label: str
    url_name: str
    is_allowed: access.AccessPredicate

    @property
    def url(self) -> str:
        return reverse(self.url_name)


SECTIONS = (
    Section("Incidents", "console:incident-list", access.is_supervisor),
    Section("Facility desk", "console:inbox", access.is_receiver),
    Section("Find a person", "console:search", access.can_search),
    Section("Audit log", "console:audit", access.can_audit),
    Section("Administration", "admin:index", access.is_administrator),
)


def get_allowed_sections(user: User) -> list[Section]:
    return [section for section in SECTIONS if section.is_allowed(user)]


def get_current_section(sections: list[Section], path: str) -> Section | None:
    """A record or an export outside every section's URL belongs to the first section, from which it was opened."""
    matches = (section for section in sections if path.startswith(section.url))
    return next(matches, sections[0] if sections else None)
