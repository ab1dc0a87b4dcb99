import { cloneJson, findRecord, listRecords, writeRecord } from "./records";
import { normalizePairingCode } from "./routes/devices";
import { findById, findCurrentTerm } from "./scope";

const RESTORE_VERSION_OFFSET = 1_000_000;
const HUNDREDTHS_BY_TENDENCY = { "+": -33, "-": 33 };

function setMembership(ids, id, isMember) {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return isMember ? [...otherIds, id] : otherIds;
}

/** What an administrator does on the Devices page. Without deviceId, a function acts on the newest device. */
export function createDeviceControls(school) {
  const getDevice = (deviceId) => (deviceId ? findById(school.devices, deviceId) : school.devices.at(-1));
  return {
    issuePairingCode(teacherId = school.teachers[0].id) {
      const pairingCode = crypto.randomUUID().slice(-12).toUpperCase().match(/.{4}/g).join("-");
      school.pairingCodes[normalizePairingCode(pairingCode)] = { teacherId, deviceId: null };
      return pairingCode;
    },
    approveDevice(deviceId) {
      getDevice(deviceId).status = "approved";
    },
    revokeDevice(deviceId) {
      getDevice(deviceId).status = "revoked";
    },
    expireSessions() {
      school.sessions = {};
    },
    getCredentials(teacherId = school.teachers[0].id) {
      const { username, password } = findById(school.teachers, teacherId);
      return { username, password };
    },
  };
}

export function createSettingControls(school) {
  return {
    /** @param {{approveAutomatically?: boolean, forceConflicts?: boolean}} switches */
    setSwitches(switches) {
      Object.assign(school.switches, switches);
    },
    setTermLocked(isLocked, termId = findCurrentTerm(school).id) {
      findById(school.terms, termId).gradeEntryOpen = !isLocked;
    },
    setExposure(exposure) {
      Object.assign(school.exposure, exposure);
    },
    setCourseAccess({ courseId, teacherId = school.teachers[0].id, hasAccess }) {
      const course = findById(school.courses, courseId);
      course.teacherIds = setMembership(course.teacherIds, teacherId, hasAccess);
    },
    setEnrollment({ courseId, studentId, isEnrolled }) {
      const course = findById(school.courses, courseId);
      course.studentIds = setMembership(course.studentIds, studentId, isEnrolled);
    },
    setColumnHidden(columnId, isHidden) {
      findById(school.columns, columnId).isHidden = isHidden;
    },
  };
}

export function createRecordControls(school) {
  return {
    writeRecord: (write) => writeRecord(school, write).version,
    readPayload: (entity, recordId) => findRecord(school, entity, recordId)?.payload ?? null,
    listRecords: (entity) => listRecords(school, entity),

    /** Returns {value, numericValue}, or null for a blank cell. */
    readGrade(entity, recordId) {
      const value = findRecord(school, entity, recordId)?.payload?.value;
      if (value === undefined) {
        return null;
      }
      const hundredths = parseInt(value, 10) * 100 + (HUNDREDTHS_BY_TENDENCY[value.at(-1)] ?? 0);
      return { value, numericValue: Number.isNaN(hundredths) ? null : hundredths / 100 };
    },

    /** The school system's value replaces a teacher's applied grade, and that teacher gets a late conflict. */
    createLateConflict({ entity, recordId, value }) {
      const { courseId, studentId, payload, authorId } = findRecord(school, entity, recordId);
      const { updatedAt } = writeRecord(school, { entity, recordId, payload: value === null ? null : { value } });
      school.lateConflicts.push({
        id: crypto.randomUUID(),
        teacherId: authorId,
        entity,
        recordId,
        courseId,
        studentId,
        value: payload?.value ?? null,
        createdAt: updatedAt,
      });
    },

    createBackup: () => cloneJson(school),

    /** Restores the backup and does what `pultino finish-restore` does. */
    restoreBackup(backup) {
      const versionOffset = RESTORE_VERSION_OFFSET + Math.max(...school.courses.map((course) => course.serverVersion));
      Object.assign(school, cloneJson(backup), { serverEpoch: crypto.randomUUID() });
      for (const course of school.courses) {
        course.serverVersion += versionOffset;
      }
      for (const record of Object.values(school.records)) {
        record.version += versionOffset;
      }
    },
  };
}
