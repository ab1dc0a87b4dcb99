"""Random interleavings of edits, exchanges, and writes that are lost, delayed or duplicated."""

from collections import Counter

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, precondition, rule

from pultino.school_system.field_merge import FieldState, merge_field
from pultino.school_system.protocol import FieldWrite
from pultino.school_system.snapshot import AbsenceFields, Field
from pultino.school_system.student_totals import MEASURES, StudentTotals, TotalKey, merge_student_totals

SCOPE_IDS = ("term", "maths")
SEQUENCE_SETTINGS = settings(derandomize=True, deadline=None, database=None, stateful_step_count=30)

grades = st.sampled_from([None, "1", "2", "3"])


class CompareAndSetMachine(RuleBasedStateMachine):
    def __init__(self, fields):
        super().__init__()
        self.fields = {field.id: field for field in fields}
        self.sent_writes = []
        self.stored_writes = []

    @precondition(lambda self: self.sent_writes)
    @rule(data=st.data())
    def deliver_any_sent_write(self, data):
        self.deliver_write(data.draw(st.sampled_from(self.sent_writes)))

    def deliver_write(self, write):
        if self.fields[write.field_id].revision == write.expected_revision:
            self.fields[write.field_id] = Field(write.field_id, write.value, write.expected_revision + 1)
            self.stored_writes.append(write)

    def set_office_value(self, field_id, value):
        if self.fields[field_id].value != value:
            self.fields[field_id] = Field(field_id, value, self.fields[field_id].revision + 1000)

    @rule()
    def run_exchange(self):
        self.sent_writes += self.merge_fields()

    def settle_writes(self):
        for _ in range(3):
            for write in self.merge_fields():
                self.deliver_write(write)
        assert self.merge_fields() == []


@SEQUENCE_SETTINGS
class GradeMachine(CompareAndSetMachine):
    def __init__(self):
        super().__init__([Field("grade", None, 0)])
        self.state = FieldState("grade", None, 0)
        self.server_value = None
        self.is_edit_undelivered = False

    @rule(value=grades)
    def enter_grade(self, value):
        self.server_value = value
        self.is_edit_undelivered = value != self.state.base_value or self.state.is_pending

    @rule(value=grades)
    def edit_in_office(self, value):
        self.set_office_value("grade", value)

    def merge_fields(self):
        field = self.fields["grade"]
        result = merge_field(self.state, self.server_value, field)
        if self.is_edit_undelivered and result.server_value != self.server_value:
            assert result.is_conflict
        self.state, self.server_value, _ = result
        self.is_edit_undelivered &= self.state.is_pending
        write = FieldWrite("grade", self.state.pending_value, self.state.base_revision)
        return [write] if self.state.is_pending else []

    def teardown(self):
        self.settle_writes()
        assert self.server_value == self.fields["grade"].value


@SEQUENCE_SETTINGS
class AbsenceMachine(CompareAndSetMachine):
    """The administrator resolves every unknown outcome correctly."""

    def __init__(self):
        super().__init__([Field(f"{scope_id} {measure}", 0, 0) for scope_id in SCOPE_IDS for measure in MEASURES])
        self.office_hours = 0
        self.mode = "per_term"
        self.states = {}
        self.entered_hours = {}
        self.lost_hours = Counter()

    @rule(course_id=st.sampled_from(["maths", "class"]), hours=st.integers(0, 6))
    def change_absences(self, course_id, hours):
        self.entered_hours[TotalKey(course_id, "hours")] = hours

    @rule(scope_id=st.sampled_from(SCOPE_IDS), hours=st.integers(1, 3))
    def add_office_hours(self, scope_id, hours):
        self.set_office_value(f"{scope_id} hours", self.fields[f"{scope_id} hours"].value + hours)
        self.office_hours += hours

    @rule(mode=st.sampled_from(["per_term", "per_subject"]))
    def switch_mode(self, mode):
        self.mode = mode

    @invariant()
    def check_limits(self):
        assert all(0 <= field.value <= 999 for field in self.fields.values())

    def merge_fields(self):
        fields = {
            scope_id: AbsenceFields(*(self.fields[f"{scope_id} {measure}"] for measure in MEASURES))
            for scope_id in SCOPE_IDS
        }
        totals = StudentTotals("term", self.mode, fields, self.entered_hours, self.states, last_revisions={})
        merged = merge_student_totals(totals, self.lost_hours)
        self.lost_hours = Counter()
        for key, change in merged.unconfirmed_changes:
            write = FieldWrite(change.field_id, change.submitted_hours, self.states[key].pending.expected_revision)
            if write not in self.stored_writes:
                self.lost_hours[change.field_id] += change.submitted_hours - change.previous_hours
        self.states = merged.states
        return merged.writes

    def teardown(self):
        self.settle_writes()
        total_hours = sum(self.fields[f"{scope_id} hours"].value for scope_id in SCOPE_IDS)
        assert total_hours == self.office_hours + sum(self.entered_hours.values())


TestGradeIsDeliveredOrReportedAndBothSidesAgree = GradeMachine.TestCase
TestEveryAbsenceHourIsCountedOnce = AbsenceMachine.TestCase
