"""Reads a gzipped ENM export."""

import gzip
import json
import zlib
from pathlib import Path

from pultino_dev.svws.school import SvwsSchool

MAX_EXPORT_BYTES = 256 * 1024 * 1024
REQUIRED_PROPERTIES = {"schuljahr", "aktuellerAbschnitt", "lehrer", "lerngruppen", "schueler"}


def read_school_export(export_path: Path) -> SvwsSchool:
    try:
        with gzip.open(export_path) as export_file:
            content = export_file.read(MAX_EXPORT_BYTES + 1)
        if len(content) > MAX_EXPORT_BYTES:
            raise SystemExit(f"{export_path} is larger than 256 MB after decompression")
        export = json.loads(content)
    except (OSError, EOFError, ValueError, zlib.error) as error:
        raise SystemExit(f"{export_path} is not a gzipped JSON file: {error}") from error
    if not isinstance(export, dict) or not export.keys() >= REQUIRED_PROPERTIES:
        raise SystemExit(f"{export_path} is not an ENM export: it needs the properties {sorted(REQUIRED_PROPERTIES)}")
    return SvwsSchool(export)
