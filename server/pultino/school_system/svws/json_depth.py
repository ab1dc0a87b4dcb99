"""Limits the nesting depth of a JSON stream. ijson has no such limit, and its memory grows with the depth squared."""

import re
from collections.abc import Iterable, Iterator
from itertools import accumulate

from pultino.school_system.errors import SchoolSystemError

QUOTE = b'"'
BACKSLASH = b"\\"
ESCAPE_SEQUENCE = re.compile(rb"\\.")
DEPTH_CHANGE_BY_BRACKET = {ord("["): 1, ord("{"): 1, ord("]"): -1, ord("}"): -1}
IGNORED_BYTES = bytes(set(range(256)) - {*QUOTE, *DEPTH_CHANGE_BY_BRACKET})


def limit_nesting_depth(chunks: Iterable[bytes], max_depth: int) -> Iterator[bytes]:
    """Yield chunks unchanged. Scanning the bytes is much faster than passing each parser event through Python."""
    depth, open_quote, open_escape = 0, b"", b""
    for chunk in chunks:
        text = ESCAPE_SEQUENCE.sub(b"", open_quote + open_escape + chunk)
        # The segments with an odd index are inside strings.
        segments = text.translate(None, IGNORED_BYTES).split(QUOTE)
        depth_changes = [DEPTH_CHANGE_BY_BRACKET[bracket] for bracket in b"".join(segments[::2])]
        if max(accumulate(depth_changes, initial=depth)) > max_depth:
            raise SchoolSystemError("unexpected_response", f"the JSON nesting depth exceeds {max_depth}")
        depth += sum(depth_changes)
        open_quote = QUOTE if len(segments) % 2 == 0 else b""
        open_escape = BACKSLASH if text.endswith(BACKSLASH) else b""
        yield chunk
