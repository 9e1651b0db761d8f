"""For the few queries of every poll, where building the SQL costs more than running it and reading its rows."""

from functools import cached_property
from typing import Any, Generic, TypeVar

from django.db import connection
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


class CompiledQuery(Generic[ModelT]):
    """Builds the SQL of `queryset` once, and runs it on each fetch. It does not support `select_related`."""

    def __init__(self, queryset: QuerySet[ModelT, Any]) -> None:
        self.queryset = queryset

    def fetch_instances(self, **values: object) -> list[ModelT]:
        return list(self.queryset.raw(*self._bind_values(values)))

    def fetch_instance(self, **values: object) -> ModelT | None:
        return next(iter(self.fetch_instances(**values)), None)

    def fetch_rows(self, **values: object) -> list[tuple[Any, ...]]:
        with connection.cursor() as cursor:
            cursor.execute(*self._bind_values(values))
            return list(cursor.fetchall())

    def _bind_values(self, values: dict[str, object]) -> tuple[str, list[Any]]:
        sql, params = self._statement
        return sql, [values[param.name] if isinstance(param, Parameter) else param for param in params]

    @cached_property
    def _statement(self) -> tuple[str, tuple[Any, ...]]:
        # Compiling modifies a query, so concurrent first fetches must each use a copy.
        return self.queryset.all().query.sql_with_params()
