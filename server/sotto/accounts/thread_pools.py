"""Slow account work has threads of its own, so that a burst of it cannot stall other routes."""

from collections.abc import Awaitable, Callable
from functools import partial, wraps
from typing import ParamSpec, TypeVar

from anyio import CapacityLimiter, to_thread

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

MAIL_THREADS = CapacityLimiter(16)
# Each Argon2 hash occupies one core and 19 MiB.
SIGN_IN_THREADS = CapacityLimiter(4)


def run_in_threads(
    limiter: CapacityLimiter,
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Awaitable[Result]]]:
    """Turn a blocking function into an awaitable one that runs in a thread of `limiter`."""

    def decorate(function: Callable[Parameters, Result]) -> Callable[Parameters, Awaitable[Result]]:
        @wraps(function)
        async def run(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            return await to_thread.run_sync(partial(function, *args, **kwargs), limiter=limiter)

        return run

    return decorate
