import { Avatar, Banner, EmptyState, ScrollContent } from "../../components";
import { summarizeStudent } from "../../domain/gradeSummary";
import { formatFullName } from "../../domain/names";
import { isInScope } from "../../domain/scope";
import { canCreateWarning, isAtRisk } from "../../domain/warnings";
import { useWarnings } from "../../hooks/useWarnings";
import { useTranslation } from "../../i18n";
import { SectionedList } from "../courses/SectionedList";
import { SegmentToolbar } from "../courses/SegmentToolbar";
import { SplitSegment, useIsSplit } from "../courses/SplitSegment";
import { TermLockBanner } from "../courses/TermLockBanner";
import { CandidateRow } from "./CandidateRow";
import { WarningRow } from "./WarningRow";

function createSections(gradebook, warnings, t) {
  const { course, students } = gradebook;
  const listStudentWarnings = (student) => warnings.filter((warning) => warning.studentId === student.id);
  const candidates = students.filter((student) => isInScope(course, student));
  const studentsAtRisk = candidates.filter((student) =>
    isAtRisk(summarizeStudent(gradebook, student.id), course.gradeScale),
  );

  const renderCandidate = (student) => (
    <CandidateRow gradebook={gradebook} student={student} hasWarning={listStudentWarnings(student).length > 0} />
  );
  const renderWarning = ({ student, ...warning }) => (
    <WarningRow
      warning={warning}
      gradeScale={course.gradeScale}
      title={formatFullName(student)}
      leading={<Avatar student={student} />}
    />
  );

  return {
    atRisk: { title: t("warnings.sections.atRisk"), items: studentsAtRisk, renderRow: renderCandidate },
    notices: {
      title: t("warnings.sections.notices"),
      items: students.flatMap((student) => listStudentWarnings(student).map((warning) => ({ ...warning, student }))),
      renderRow: renderWarning,
    },
    notAtRisk: {
      title: t("warnings.sections.notAtRisk"),
      items: candidates.filter((student) => !studentsAtRisk.includes(student)),
      renderRow: renderCandidate,
    },
  };
}

function WarningLists({ gradebook, width }) {
  const { t } = useTranslation();
  const isSplit = useIsSplit(width);
  const { course, students } = gradebook;
  const { atRisk, notices, notAtRisk } = createSections(gradebook, useWarnings(course.id), t);
  const hasNotices = notices.items.length > 0;
  const hasCandidates = atRisk.items.length + notAtRisk.items.length > 0;
  const canCreate = students.some((student) => canCreateWarning(course, student));

  const emptyState = (
    <ScrollContent>
      <EmptyState
        icon="document-text-outline"
        title={t("warnings.none")}
        message={t(canCreate ? "warnings.empty.editable" : "warnings.empty.readOnly")}
      />
    </ScrollContent>
  );
  if (!hasNotices && !hasCandidates) return emptyState;

  if (isSplit && hasCandidates) {
    return (
      <SplitSegment
        left={<SectionedList sections={[atRisk, notAtRisk]} />}
        right={hasNotices ? <SectionedList sections={[notices]} /> : emptyState}
      />
    );
  }

  const guidance = (
    <SegmentToolbar>
      <Banner message={t("warnings.guidance")} />
    </SegmentToolbar>
  );
  return (
    <SectionedList
      sections={[atRisk, notices, notAtRisk]}
      ListHeaderComponent={canCreate && !hasNotices ? guidance : null}
    />
  );
}

export function WarningsSegment({ gradebook, width }) {
  return (
    <>
      <TermLockBanner course={gradebook.course} />
      <WarningLists gradebook={gradebook} width={width} />
    </>
  );
}
