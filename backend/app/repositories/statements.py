"""Support for the statements of sync requests, which are built once because building is slow."""

from typing import Any

from sqlalchemy import JSON, ColumnElement, CursorResult, Executable, Uuid, bindparam, cast, func
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import TypeEngine

# SQLAlchemy reserves a column's name, such as `account_id`, in an INSERT or UPDATE.
OWNER_ID = bindparam("owner_id", type_=Uuid())


def unnest_parameter(name: str, item_type: TypeEngine[Any]) -> ColumnElement[Any]:
    """Expand the list parameter `name` to one row for each item.

    The list travels as JSON, because psycopg builds an SQL array item by item in Python.
    """
    return cast(func.json_array_elements_text(bindparam(name, type_=JSON())), item_type)


async def execute_statement(
    session: AsyncSession, statement: Executable, **parameters: object
) -> CursorResult[*tuple[Any, ...]]:
    """Execute `statement` in the session's transaction, without the overhead of the ORM."""
    connection = await session.connection()
    return await connection.execute(statement, parameters)
