import absences from "./absences.json";
import common from "./common.json";
import courses from "./courses.json";
import errors from "./errors.json";
import grades from "./grades.json";
import lock from "./lock.json";
import pairing from "./pairing.json";
import seating from "./seating.json";
import settings from "./settings.json";
import statistics from "./statistics.json";
import students from "./students.json";
import sync from "./sync.json";
import warnings from "./warnings.json";

export default {
  absences,
  common,
  courses,
  errors,
  grades,
  lock,
  pairing,
  seating,
  settings,
  statistics,
  students,
  sync,
  warnings,
};
