import asyncio

from pultino.photos.storage import delete_photo, get_photo_path, read_photo, store_photo


def test_new_photo_replaces_the_old_file(tmp_path):
    asyncio.run(store_photo(tmp_path, "7", b"old"))
    asyncio.run(store_photo(tmp_path, "7", b"new"))

    assert [path.read_bytes() for path in tmp_path.iterdir()] == [b"new"]


def test_photo_version_changes_only_with_the_content(tmp_path):
    first, repeated, changed = (asyncio.run(store_photo(tmp_path, "7", jpeg)) for jpeg in (b"old", b"old", b"new"))

    assert first == repeated != changed


def test_photo_can_be_deleted_twice(tmp_path):
    asyncio.run(store_photo(tmp_path, "7", b"old"))

    asyncio.run(delete_photo(tmp_path, "7"))
    asyncio.run(delete_photo(tmp_path, "7"))

    assert asyncio.run(read_photo(tmp_path, "7")) is None


def test_path_is_inside_the_photo_directory_for_any_student_id(tmp_path):
    assert get_photo_path(tmp_path, "../7").resolve().parent == tmp_path
