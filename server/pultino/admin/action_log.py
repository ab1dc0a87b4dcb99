"""The log of administrative actions. An action's description is also its confirmation on the page."""

from sqlalchemy.orm import Session

from pultino.admin.i18n import mark_message, mark_plural, translate_message, translate_plural
from pultino.admin.models import ActionKind, AdminAction, Administrator

DESCRIPTION_BY_KIND: dict[ActionKind, str | tuple[str, str]] = {
    "signed_in": mark_message("Signed in."),
    "password_refused": mark_message("Wrong password entered for this account."),
    "password_changed": mark_message("Password changed. All other sessions have ended."),
    "password_reset": mark_message("Password of “%(username)s” reset."),
    "account_changed": mark_message("Name and email address saved."),
    "administrator_added": mark_message("Administrator %(name)s added."),
    "administrator_removed": mark_message("Administrator %(name)s removed."),
    "device_approved": mark_message("Device “%(device)s” of %(teacher)s approved."),
    "device_revoked": mark_message("Device “%(device)s” of %(teacher)s revoked."),
    "pairing_code_issued": mark_message("Pairing code issued for %(teacher)s."),
    "pairing_codes_printed": mark_plural(
        "Sheet with %(count)s pairing code created.", "Sheet with %(count)s pairing codes created."
    ),
    "pairing_codes_mailed": mark_plural(
        "Pairing code mailed to %(count)s teacher.", "Pairing codes mailed to %(count)s teachers."
    ),
    "term_opened": mark_message("%(school_year)s · %(label)s opened for grade entry."),
    "term_locked": mark_message("%(school_year)s · %(label)s locked."),
    "term_offered": mark_message("%(school_year)s · %(label)s offered to devices."),
    "term_withheld": mark_message("%(school_year)s · %(label)s no longer offered to devices."),
    "term_deleted": mark_message("%(school_year)s · %(label)s deleted."),
    "reminders_sent": mark_plural("Reminder mailed to %(count)s teacher.", "Reminders mailed to %(count)s teachers."),
    "columns_saved": mark_message("Columns of %(course)s saved."),
    "columns_applied": mark_plural("Columns applied to %(count)s course.", "Columns applied to %(count)s courses."),
    "columns_copied": mark_plural(
        "Columns of the previous term copied to %(count)s course.",
        "Columns of the previous term copied to %(count)s courses.",
    ),
    "column_archived": mark_message("Column “%(column)s” of %(course)s archived. Its grades are kept."),
    "column_restored": mark_message("Column “%(column)s” of %(course)s restored."),
    "column_deleted": mark_message("Column “%(column)s” of %(course)s deleted."),
    "shared_column_changed": mark_plural(
        "Column “%(column)s” changed in %(count)s course.", "Column “%(column)s” changed in %(count)s courses."
    ),
    "shared_column_removed": mark_plural(
        "Column “%(column)s” removed from %(count)s course.", "Column “%(column)s” removed from %(count)s courses."
    ),
    "scale_changed": mark_message("Scale of %(course)s set to %(label)s."),
    "warning_withdrawn": mark_message("Warning for %(student)s in %(course)s withdrawn."),
    "photo_uploaded": mark_message("Photo of %(student)s uploaded."),
    "photo_removed": mark_message("Uploaded photo of %(student)s removed."),
    "photo_withheld": mark_message("Photo of %(student)s withheld from teachers."),
    "photo_released": mark_message("Photo of %(student)s no longer withheld."),
    "student_exported": mark_message("Data of %(student)s exported."),
    "access_granted": mark_message("Access to %(course)s given to %(teacher)s."),
    "access_removed": mark_message("Access to %(course)s removed for %(teacher)s."),
    "exposure_enabled": mark_message("“%(label)s” shared with teachers."),
    "exposure_disabled": mark_message("“%(label)s” no longer shared with teachers."),
    "connection_saved": mark_message("Connection to %(address)s saved."),
    "exchange_requested": mark_message("Exchange with the school system requested."),
    "absence_mode_changed": mark_message("Settings for absence totals saved."),
    "account_mapped": mark_message("Account “%(username)s” linked to %(teacher)s."),
    "account_unmapped": mark_message("Link of account “%(username)s” removed."),
    "absence_total_confirmed": mark_message("Absence total of %(student)s confirmed."),
    "absence_total_resent": mark_message("Absence hours of %(student)s queued to be sent again."),
    "licence_saved": mark_message("Licence %(number)s saved."),
    "restore_finished": mark_message("Backup restored."),
}


def record_action(session: Session, author: Administrator, kind: ActionKind, **parameters: str | int) -> AdminAction:
    """The parameter count selects the plural form, and label is a message that is translated for each reader."""
    action = AdminAction(
        author_name=author.display_name, author_username=author.username, kind=kind, parameters=parameters
    )
    session.add(action)
    return action


def record_command_action(session: Session, command_name: str, kind: ActionKind, **parameters: str) -> None:
    """The pultino command has no signed-in administrator, so it is logged as the author itself."""
    session.add(AdminAction(author_name="pultino", author_username=command_name, kind=kind, parameters=parameters))


def translate_description(kind: ActionKind, count: int) -> str:
    description = DESCRIPTION_BY_KIND[kind]
    return translate_plural(*description, count) if isinstance(description, tuple) else translate_message(description)


def describe_action(action: AdminAction) -> str:
    parameters = {
        name: translate_message(value) if name == "label" else value for name, value in action.parameters.items()
    }
    return translate_description(action.kind, action.parameters.get("count", 1)) % parameters
