import { createFakeServer } from "../fake-server/createFakeServer";
import { buildDemoSchool } from "../fake-server/demo/buildDemoSchool";
import { drawPortrait } from "./drawPortrait";

const SCHOOL_ITEM = "fakeSchool";

/** The fake server on the demo school. Its state survives a reload, as the device's does. */
export function createPersistentFakeServer() {
  const school = JSON.parse(localStorage.getItem(SCHOOL_ITEM)) ?? buildDemoSchool();
  const saveSchool = () => localStorage.setItem(SCHOOL_ITEM, JSON.stringify(school));
  window.addEventListener("pagehide", saveSchool);
  return {
    ...createFakeServer(school, { drawPhoto: drawPortrait }),
    stopSaving: () => window.removeEventListener("pagehide", saveSchool),
  };
}
