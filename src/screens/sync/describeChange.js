import { formatGrade } from "../../domain/grades";
import { formatFullName } from "../../domain/names";

// Each describer returns the change's title, its subject, and describeValue(payload), which gives { text, detail }.

function describeGrade({ entity, column }, { t }) {
  return {
    subject: column?.title ?? t(`sync.entities.${entity}`),
    emptyText: t("sync.values.blank"),
    describeValue: ({ value }) => ({ text: formatGrade(value) }),
  };
}

function describeAbsence({ payload, serverPayload }, { t, formatDate }) {
  const date = (payload ?? serverPayload)?.date;
  const nonBreakingDate = date && formatDate(date, "short").replaceAll(" ", "\u00a0");
  return {
    subject: date ? t("sync.entities.absenceOn", { date: nonBreakingDate }) : t("sync.entities.absence"),
    describeValue: (absence) => ({
      text: t(absence.excused ? "sync.values.excusedHours" : "sync.values.hours", { hours: absence.hours }),
      detail: [formatDate(absence.date, "short"), absence.note].filter(Boolean).join(" · "),
    }),
  };
}

function describeWarning(_item, { t }) {
  return {
    subject: t("sync.entities.warning"),
    describeValue: ({ grade, reason }) => ({ text: formatGrade(grade), detail: reason }),
  };
}

function describePlan({ plan }, { t }) {
  return {
    title: plan?.name,
    subject: t("sync.entities.seatingPlan"),
    describeValue: ({ name, rows, cols, seats }) => ({
      text: t("sync.values.seated", { count: seats.filter((seat) => seat.studentId !== null).length }),
      detail: `${name} · ${rows} × ${cols}`,
    }),
  };
}

function describeShareAnswer({ plan }, { t }) {
  return {
    title: plan?.name,
    subject: t("sync.entities.planShare"),
    describeValue: ({ status }) => ({ text: t(`sync.values.${status}`) }),
  };
}

function describeOffer({ plan, colleague }, { t }) {
  return {
    title: plan?.name,
    subject: colleague ? t("sync.entities.planOffer", { name: colleague.displayName }) : t("sync.entities.planShare"),
    describeValue: () => ({ text: t("sync.values.offered") }),
  };
}

function describeResolution(_item, { t }) {
  return { subject: t("sync.entities.lateConflict"), emptyText: t("sync.values.decided") };
}

const DESCRIBER_BY_ENTITY = {
  partialGrade: describeGrade,
  reportGrade: describeGrade,
  absence: describeAbsence,
  warning: describeWarning,
  seatingPlan: describePlan,
  planShare: describeShareAnswer,
  planOffer: describeOffer,
  lateConflict: describeResolution,
};

/** An item of the change queue in the teacher's words, such as "Mia Keller, Maths 9b, Test 2: 3 → 2−". */
export function describeChange(item, translator) {
  const { t, formatCourseName } = translator;
  const description = DESCRIBER_BY_ENTITY[item.entity](item, translator);
  const emptyValue = { text: description.emptyText ?? t("sync.values.deleted") };
  const ownValue = item.payload ? description.describeValue(item.payload) : emptyValue;
  const serverValue = item.serverPayload ? description.describeValue(item.serverPayload) : emptyValue;
  const names = [
    item.student ? formatFullName(item.student) : description.title,
    item.course && formatCourseName(item.course),
    description.subject,
  ].filter(Boolean);
  const previousText = item.serverPayload && serverValue.text !== ownValue.text ? `${serverValue.text} → ` : "";

  return {
    title: names[0],
    subtitle: names.slice(1).join(" · "),
    ownValue,
    serverValue,
    previousText,
    sentence: `${names.join(", ")}: ${previousText}${ownValue.text}`,
  };
}
