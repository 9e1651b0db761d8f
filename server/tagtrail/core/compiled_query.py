"""For the few queries of every poll, where building the SQL costs more than running it and reading its rows."""

from collections.abc import Callable, Iterable, Sequence
from functools import cached_property, partial
from typing import Any, Generic, NamedTuple, TypeVar

from django.db import DEFAULT_DB_ALIAS, connection
from django.db.models import Expression, Field, Lookup, Model, QuerySet

ModelT = TypeVar("ModelT", bound=Model)


class Parameter(Expression):
    """The right-hand side of a filter, whose value is the keyword argument `name` of each fetch."""

    def __init__(self, name: str) -> None:
        super().__init__(output_field=Field())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        return "%s", [self]


class IsAnyOf(Lookup[Any]):
    """Like the `in` lookup, for a `Parameter` whose value is a list."""

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        lhs, lhs_params = self.process_lhs(compiler, connection)
        rhs, rhs_params = self.process_rhs(compiler, connection)
        return f"{lhs} = ANY({rhs})", [*lhs_params, *rhs_params]


class Statement(NamedTuple):
    sql: str
    params: Sequence[Any]
    # A row holds the model's fields, and then the annotations.
    field_names: list[str]
    annotation_names: list[str]
    convert_rows: Callable[[Iterable[Any]], Iterable[Sequence[Any]]]


class CompiledQuery(Generic[ModelT]):
    """Builds the SQL of `queryset` once, and runs it on each fetch. It does not support `select_related`."""

    def __init__(self, queryset: QuerySet[ModelT, Any]) -> None:
        self.queryset = queryset

    def fetch_instances(self, **values: object) -> list[ModelT]:
        """Return what iterating the queryset would. `raw` would inspect every column again on each call."""
        statement = self._statement
        field_count = len(statement.field_names)
        instances = []
        for row in self.fetch_rows(**values):
            instance = self.queryset.model.from_db(DEFAULT_DB_ALIAS, statement.field_names, row[:field_count])
            for name, value in zip(statement.annotation_names, row[field_count:], strict=True):
                setattr(instance, name, value)
            instances.append(instance)
        return instances

    def fetch_instance(self, **values: object) -> ModelT | None:
        return next(iter(self.fetch_instances(**values)), None)

    def fetch_rows(self, **values: Any) -> list[Any]:
        statement = self._statement
        params = [values[param.name] if isinstance(param, Parameter) else param for param in statement.params]
        with connection.cursor() as cursor:
            cursor.execute(statement.sql, params)
            return list(statement.convert_rows(cursor.fetchall()))

    @cached_property
    def _statement(self) -> Statement:
        # Compiling modifies a query, so concurrent first fetches must each use a copy.
        return _compile_statement(self.queryset.all())


def _compile_statement(queryset: QuerySet[Any, Any]) -> Statement:
    compiler = queryset.query.get_compiler(DEFAULT_DB_ALIAS)
    sql, params = compiler.as_sql()
    converters = compiler.get_converters([expression for expression, _, _ in compiler.select])
    return Statement(
        sql=sql,
        params=params,
        field_names=[expression.target.attname for expression, _, alias in compiler.select if alias is None],
        annotation_names=[alias for _, _, alias in compiler.select if alias is not None],
        convert_rows=partial(compiler.apply_converters, converters=converters) if converters else iter,
    )
