"""The delta between two serialised catalogues."""

import json
from collections.abc import Iterable
from typing import Any

from sotto.sync.schemas import RemovedIds

CatalogJson = dict[str, Any]

COLLECTION_KEYS = [field.alias or name for name, field in RemovedIds.model_fields.items()]


def compute_delta(base_body: bytes, current_body: bytes) -> CatalogJson:
    """Return the CatalogDelta between two results of `CatalogSerializer`.

    Comparing the output, and not the stored rows, also catches changes to computed fields.
    """
    base, base_lines = _split_body(base_body)
    current, current_lines = _split_body(current_body)
    base["artworks"] = _parse_artworks(base_lines - current_lines)
    current["artworks"] = _parse_artworks(current_lines - base_lines)

    delta = {**current, "baseRevision": base["revision"], "removedIds": {}}
    for key in COLLECTION_KEYS:
        base_records = {record["id"]: record for record in base[key]}
        current_ids = {record["id"] for record in current[key]}
        delta[key] = [record for record in current[key] if base_records.get(record["id"]) != record]
        delta["removedIds"][key] = sorted(base_records.keys() - current_ids)
    return delta


def _split_body(body: bytes) -> tuple[CatalogJson, set[bytes]]:
    """Return the catalogue without its artworks, and the JSON of each artwork."""
    first_line, *artwork_lines, last_line = body.split(b"\n")
    artworks = {line.removesuffix(b",") for line in artwork_lines if line}
    return json.loads(first_line + last_line), artworks


def _parse_artworks(lines: Iterable[bytes]) -> list[dict[str, Any]]:
    return sorted(map(json.loads, lines), key=lambda artwork: artwork["id"])
