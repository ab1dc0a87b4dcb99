// Each check tells the server's successful response from a refusal, and from a 200 of a proxy or a captive portal.

const DOWNLOAD_LISTS = [
  "terms",
  "courses",
  "students",
  "enrollments",
  "columns",
  "partialGradeGroups",
  "reportGrades",
  "absences",
  "colleagueAbsences",
  "externalAbsenceTotals",
  "warnings",
  "plans",
  "offeredShares",
  "lateConflicts",
  "untransferableRecordIds",
];

function isTeacher(teacher) {
  return typeof teacher?.id === "string" && typeof teacher.displayName === "string";
}

export function isDeviceState({ status, data }) {
  return (
    status === 200 && ["pending", "approved", "revoked"].includes(data?.status) && typeof data.teacherName === "string"
  );
}

export function isSession({ status, data }) {
  return status === 200 && typeof data?.token === "string";
}

export function isUploadResponse({ status, data }, changes) {
  const isResultOfChange = (result, index) =>
    result?.changeId === changes[index].id && ["applied", "conflict", "rejected"].includes(result.status);
  return (
    (status === 200 || status === 423) &&
    Array.isArray(data?.results) &&
    data.results.length === changes.length &&
    data.results.every(isResultOfChange)
  );
}

export function isDownload({ status, data }) {
  return (
    status === 200 &&
    typeof data?.serverEpoch === "string" &&
    isTeacher(data.teacher) &&
    typeof data.exposure?.photos === "boolean" &&
    DOWNLOAD_LISTS.every((name) => Array.isArray(data[name]))
  );
}

export function isPhoto({ status, headers }) {
  return status === 200 && /^image\//.test(headers.get("content-type"));
}

export function isTeacherList({ status, data }) {
  return status === 200 && Array.isArray(data) && data.every(isTeacher);
}

export function isShare({ status, data }, shareId) {
  return status === 200 && data?.id === shareId;
}
