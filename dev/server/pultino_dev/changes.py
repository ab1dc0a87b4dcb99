"""Builds a change as a device uploads it, for tests and benchmarks."""

from uuid import uuid4

from pultino.database import JsonObject


def build_change(entity: str, record_id: object, payload: JsonObject | None, base_version: int = 0) -> JsonObject:
    return {
        "id": str(uuid4()),
        "entity": entity,
        "recordId": str(record_id),
        "op": "delete" if payload is None else "upsert",
        "payload": payload,
        "baseVersion": base_version,
    }
