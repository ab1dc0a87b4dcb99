"""Jinja filters that build the (value, text) pairs of a select."""

from collections.abc import Iterable, Mapping

from pultino.admin.formatting import format_term
from pultino.admin.i18n import translate_message
from pultino.roster.models import Teacher, Term

Options = list[tuple[str, str]]


def build_label_options(label_by_value: Mapping[str, str]) -> Options:
    return [(value, translate_message(label)) for value, label in label_by_value.items()]


def build_text_options(texts: Iterable[str]) -> Options:
    return [(text, text) for text in texts]


def build_term_options(terms: Iterable[Term]) -> Options:
    return [(term.id, format_term(term)) for term in terms]


def build_teacher_options(teachers: Iterable[Teacher]) -> Options:
    return [(teacher.id, f"{teacher.display_name} ({teacher.short_code})") for teacher in teachers]
