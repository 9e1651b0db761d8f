from django import forms

from tagtrail.core.limits import MAX_TEXT_LENGTH


class VoidForm(forms.Form):
    reason = forms.CharField(max_length=MAX_TEXT_LENGTH, error_messages={"required": "Enter a reason."})
