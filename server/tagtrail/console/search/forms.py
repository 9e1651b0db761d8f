from django import forms

from tagtrail.core.limits import MAX_TAG_LENGTH


class PersonSearchForm(forms.Form):
    query = forms.CharField(
        label="Name or tag number",
        max_length=MAX_TAG_LENGTH,
        widget=forms.SearchInput(attrs={"autocomplete": "off", "autofocus": True, "spellcheck": "false"}),
        error_messages={"required": "Enter a name or a tag number."},
    )
