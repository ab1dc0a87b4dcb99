"""Rules for the seats of a plan, in the JSON form in which they are sent and stored."""

from collections.abc import Container
from itertools import product

from pultino.database import JsonObject


class InvalidRoomError(ValueError):
    pass


def check_room(room: JsonObject) -> None:
    if not room["name"].strip():
        raise InvalidRoomError("name is blank")
    positions = [(seat["row"], seat["col"]) for seat in room["seats"]]
    if positions != list(product(range(room["rows"]), range(room["cols"]))):
        raise InvalidRoomError(f"seats must list all {room['rows']} x {room['cols']} positions in row-major order")
    occupied_seats = [seat for seat in room["seats"] if seat["studentId"] is not None]
    if len({seat["studentId"] for seat in occupied_seats}) < len(occupied_seats):
        raise InvalidRoomError("seats has a studentId more than once")
    if not all(seat["active"] for seat in occupied_seats):
        raise InvalidRoomError("seats has a studentId on an inactive seat")


def unseat_other_students(room: JsonObject, student_ids: Container[str]) -> JsonObject:
    """Return a copy of room in which the seats of students outside student_ids are empty."""
    seats = [seat if seat["studentId"] in student_ids else seat | {"studentId": None} for seat in room["seats"]]
    return room | {"seats": seats}
