from typing import Any

from sotto.sync.schemas import RemovedIds

CatalogJson = dict[str, Any]

COLLECTION_KEYS = [field.alias or name for name, field in RemovedIds.model_fields.items()]


def compute_delta(base: CatalogJson, current: CatalogJson) -> CatalogJson:
    """Return the CatalogDelta from `base` to `current`, which are serialised catalogues.

    Comparing the output, and not the stored rows, also catches changes to computed fields.
    """
    delta = {**current, "baseRevision": base["revision"], "removedIds": {}}
    for key in COLLECTION_KEYS:
        base_records = {record["id"]: record for record in base[key]}
        current_ids = {record["id"] for record in current[key]}
        delta[key] = [record for record in current[key] if base_records.get(record["id"]) != record]
        delta["removedIds"][key] = sorted(base_records.keys() - current_ids)
    return delta
