"""Garbage collector settings for the long-running processes."""

import gc

# With the default of 700, the rows of an upload or an import are traversed many times while they are still in use.
ALLOCATIONS_PER_COLLECTION = 50_000


def tune_garbage_collector() -> None:
    """Call it after start-up: no later collection traverses the modules and models that exist by then."""
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
