from collections.abc import Callable, Coroutine
from typing import Any

import orjson
from fastapi import Request, Response
from fastapi.routing import APIRoute


class OrjsonRequest(Request):
    async def json(self) -> Any:
        try:
            return orjson.loads(await self.body())
        except orjson.JSONDecodeError:
            # orjson refuses a whole body for one lone surrogate. The standard parser accepts
            # it, so that only the op that contains it is rejected.
            return await super().json()


class OrjsonRoute(APIRoute):
    """A route that parses its JSON body with orjson."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_orjson_request(request: Request) -> Response:
            return await handle_request(OrjsonRequest(request.scope, request.receive))

        return handle_orjson_request
