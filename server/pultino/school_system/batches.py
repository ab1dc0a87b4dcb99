from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar

ItemT = TypeVar("ItemT")


def split_into_batches(items: Iterable[ItemT], batch_size: int) -> Iterator[list[ItemT]]:
    """Like itertools.batched, which needs Python 3.12."""
    iterator = iter(items)
    while batch := list(islice(iterator, batch_size)):
        yield batch
