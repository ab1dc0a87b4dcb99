import gzip
import pickle
import subprocess
import sys
from io import BytesIO

import pytest
from fastapi import Response
from pydantic_core import to_json

from pultino.school_system.svws.export_reader import MAX_EXPORT_BYTES

MEGABYTE = 1024 * 1024
SCRIPT = """
import pickle, resource, sys
from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.svws.connector import SvwsConnector
limit_bytes = 200 * 1024 * 1024
resource.setrlimit(resource.RLIMIT_DATA, (limit_bytes, limit_bytes))
try:
    print(SvwsConnector(pickle.load(sys.stdin.buffer)).fetch_snapshot().students[0].last_name)
except SchoolSystemError as error:
    print(error.code)
"""


def compress_padded_export(export, byte_count):
    """Return the export as gzipped JSON, with spaces appended up to byte_count, a whole number of megabytes."""
    output = BytesIO()
    with gzip.open(output, "wb", compresslevel=1) as gzip_file:
        gzip_file.write(to_json(export).ljust(MEGABYTE))
        gzip_file.writelines([b" " * MEGABYTE] * (byte_count // MEGABYTE - 1))
    return output.getvalue()


@pytest.mark.parametrize(
    ("byte_count", "expected_output"),
    [(MAX_EXPORT_BYTES, "Keller"), (MAX_EXPORT_BYTES + MEGABYTE, "response_too_large")],
)
def test_export_size_limit_holds_under_a_memory_limit(
    connection_settings, interceptor, office, byte_count, expected_output
):
    content = compress_padded_export(office.school.export, byte_count)
    interceptor.responses["enm/v2/alle"] = Response(content, headers={"Content-Encoding": "gzip"})

    output = subprocess.check_output([sys.executable, "-c", SCRIPT], input=pickle.dumps(connection_settings))

    assert output.decode().strip() == expected_output
