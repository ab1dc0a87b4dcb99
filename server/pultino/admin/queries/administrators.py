from collections.abc import Sequence

from sqlalchemy import Select, case, cast, func, select
from sqlalchemy.dialects.postgresql import JSONPATH
from sqlalchemy.orm import Session

from pultino.admin.action_log import DESCRIPTION_BY_KIND, translate_description
from pultino.admin.listing import match_search
from pultino.admin.models import AdminAction, Administrator


def list_administrators(session: Session) -> Sequence[Administrator]:
    return session.scalars(select(Administrator).order_by(Administrator.display_name)).all()


def select_actions(search: str) -> Select[AdminAction]:
    """search covers the author, the description's wording in the request's language, and its parameter values."""
    wording = case({kind: translate_description(kind, count=2) for kind in DESCRIPTION_BY_KIND}, value=AdminAction.kind)
    wording_without_placeholders = func.regexp_replace(wording, r"%\(\w+\)s", "", "g")
    parameter_values = func.jsonb_path_query_array(AdminAction.parameters, cast("$.*", JSONPATH))
    return (
        select(AdminAction)
        .where(match_search(search, AdminAction.author_name, wording_without_placeholders, parameter_values))
        .order_by(AdminAction.id.desc())
    )
