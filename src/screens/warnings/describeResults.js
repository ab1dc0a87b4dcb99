import { formatAverage, formatGrade } from "../../domain/grades";

/** The results that justify a warning: "Average 4.68 · Report grade 5". */
export function describeResults({ average, reportGrade }, { t, locale }) {
  const facts = [
    average === null ? t("grades.noAverage") : `${t("grades.average")} ${formatAverage(average, locale)}`,
    reportGrade !== null && `${t("grades.report.title")} ${formatGrade(reportGrade)}`,
  ];
  return facts.filter(Boolean).join(" · ");
}
