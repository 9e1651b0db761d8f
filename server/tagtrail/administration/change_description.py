from typing import Any

from django import forms


def describe_form_changes(form: forms.BaseForm, *, is_addition: bool) -> str:
    """Return each changed field of a valid `form` with its old and new value, except the value of a secret."""
    return "; ".join(_describe_field_change(form[name], is_addition) for name in form.changed_data)


def _describe_field_change(bound_field: forms.BoundField, is_addition: bool) -> str:
    field = bound_field.field
    if isinstance(field.widget, forms.PasswordInput):
        return f"{bound_field.label}: replaced"
    new_value = _format_value(field, bound_field.form.cleaned_data[bound_field.name])
    if is_addition:
        return f"{bound_field.label}: {new_value}"
    return f"{bound_field.label}: {new_value} (was {_format_value(field, bound_field.initial)})"


def _format_value(field: forms.Field, value: Any) -> str:
    if isinstance(field, forms.BooleanField):
        return "yes" if value else "no"
    if isinstance(field, forms.ChoiceField):
        selected_keys = field.widget.format_value(field.prepare_value(value))
        value = ", ".join(str(label) for key, label in field.widget.choices if key and str(key) in selected_keys)
    return str(value or "none")
