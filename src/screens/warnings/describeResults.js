import { formatAverage, formatGrade, isSpecialCode } from "../../domain/grades";

/** The results that justify a warning: "Average 4.68 · Report grade 5". Points have a unit, since 2 points are failing. */
export function describeResults({ average, reportGrade }, gradeScale, { t, locale }) {
  const appendUnit = (value) => t(`warnings.result.${gradeScale}`, { value });
  const formatReportGrade = (value) => (isSpecialCode(value, gradeScale) ? value : appendUnit(formatGrade(value)));
  const facts = [
    average === null
      ? t("grades.noAverage")
      : `${t("grades.average")}\u00a0${appendUnit(formatAverage(average, locale))}`,
    reportGrade !== null && `${t("grades.report.title")}\u00a0${formatReportGrade(reportGrade)}`,
  ];
  return facts.filter(Boolean).join(" · ");
}
