import { Avatar, Banner, IconSquare, ListRow } from "../../components";
import { summarizeStudent } from "../../domain/gradeSummary";
import { formatFullName } from "../../domain/names";
import { canCreateWarning, isAtRisk } from "../../domain/warnings";
import { useWarnings } from "../../hooks/useWarnings";
import { useTranslation } from "../../i18n";
import { openNewWarning } from "../courses/navigation";
import { SectionedList } from "../courses/SectionedList";
import { SegmentToolbar } from "../courses/SegmentToolbar";
import { TermLockBanner } from "../courses/TermLockBanner";
import { StudentRow } from "../students/StudentRow";
import { describeResults } from "./describeResults";
import { WarningRow } from "./WarningRow";

function CandidateRow({ gradebook, student, hasWarning }) {
  const translation = useTranslation();
  const { t } = translation;
  const { course } = gradebook;
  const summary = summarizeStudent(gradebook, student.id);
  const subtitle = [describeResults(summary, translation), hasWarning && t("warnings.warned")]
    .filter(Boolean)
    .join(" · ");
  if (!canCreateWarning(course, student)) return <StudentRow student={student} subtitle={subtitle} />;

  const needsWarning = isAtRisk(summary, course.gradeScale) && !hasWarning;
  return (
    <StudentRow
      student={student}
      subtitle={subtitle}
      aria-label={`${t("warnings.createFor", { name: formatFullName(student) })}, ${subtitle}`}
      trailing={<IconSquare icon="add" size={32} tone={needsWarning ? "error" : "neutral"} />}
      hasChevron={false}
      onPress={() => openNewWarning(course.id, student.id)}
    />
  );
}

export function WarningsSegment({ gradebook }) {
  const { t } = useTranslation();
  const { course, students } = gradebook;
  const warnings = useWarnings(course.id);
  const listStudentWarnings = (student) => warnings.filter((warning) => warning.studentId === student.id);
  const candidates = students.filter((student) => !course.isFlagged && !student.isFlagged);
  const studentsAtRisk = candidates.filter((student) =>
    isAtRisk(summarizeStudent(gradebook, student.id), course.gradeScale),
  );

  function renderCandidate(student) {
    return (
      <CandidateRow gradebook={gradebook} student={student} hasWarning={listStudentWarnings(student).length > 0} />
    );
  }

  function renderWarning({ student, ...warning }) {
    return (
      <WarningRow
        warning={warning}
        gradeScale={course.gradeScale}
        title={formatFullName(student)}
        leading={<Avatar student={student} />}
      />
    );
  }

  const sections = [
    { title: t("warnings.sections.atRisk"), items: studentsAtRisk, renderRow: renderCandidate },
    {
      title: t("warnings.sections.notices"),
      items: students.flatMap((student) => listStudentWarnings(student).map((warning) => ({ ...warning, student }))),
      renderRow: renderWarning,
    },
    {
      title: t("warnings.sections.notAtRisk"),
      items: candidates.filter((student) => !studentsAtRisk.includes(student)),
      renderRow: renderCandidate,
    },
  ];
  const needsGuidance = warnings.length === 0 && students.some((student) => canCreateWarning(course, student));
  const guidance = (
    <SegmentToolbar>
      <Banner message={t("warnings.guidance")} />
    </SegmentToolbar>
  );

  return (
    <>
      <TermLockBanner course={course} />
      <SectionedList
        sections={sections}
        ListHeaderComponent={needsGuidance ? guidance : null}
        ListEmptyComponent={<ListRow title={t("warnings.none")} titleColor="textSubtle" />}
      />
    </>
  );
}
