"""SQL expressions of the person search. Its queries must use the indexed expressions unchanged."""

from django.db.models import Func, IntegerField, TextField, Value
from django.db.models.functions import Coalesce, Concat, Replace


class NormalizeSearchText(Func):
    """Lower-case words without accents or punctuation. Migration 0004 defines the function."""

    function = "normalize_search_text"
    output_field = TextField()


class NameDistance(Func):
    """Compares a normalized name with one term: 0 for an equal word, more for a weaker match, NULL for none.

    Two edits turn many short names into unrelated ones, so below 7 characters the words must also sound alike.
    """

    arity = 2
    output_field = IntegerField()
    template = """(
        SELECT min(CASE
            WHEN word = term THEN 0
            WHEN starts_with(word, term) THEN 1
            WHEN length(term) >= 5 AND strpos(replace(name, ' ', ''), term) > 0 THEN 1
            WHEN length(term) >= 3 AND edit_count = 1 THEN 2
            WHEN length(term) >= 4 AND edit_count = 2 AND (length(term) >= 7 OR soundex(word) = soundex(term)) THEN 3
        END)
        FROM (VALUES (%(expressions)s)) AS input(name, term),
            unnest(string_to_array(name, ' ')) AS word,
            -- levenshtein rejects arguments over 255 characters, and unaccent can lengthen a name.
            levenshtein_less_equal(left(word, 255), left(term, 255), 2) AS edit_count
    )"""


def remove_spaces(expression: Func) -> Func:
    return Replace(expression, Value(" "), output_field=TextField())


SEARCH_NAME = NormalizeSearchText(Concat("first_name", Value(" "), "last_name"))
SEARCH_TAG = remove_spaces(NormalizeSearchText(Coalesce("tag_number", "duplicate_tag_number")))
