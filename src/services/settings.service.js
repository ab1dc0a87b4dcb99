import { DEFAULT_AUTO_LOCK_MINUTES } from "../domain/lockout";
import { createTaskQueue } from "../domain/taskQueue";

export const DEFAULT_SETTINGS = {
  language: "system",
  appearance: "system",
  autoLockMinutes: DEFAULT_AUTO_LOCK_MINUTES,
  showsTeacherView: false,
};

/** Settings are in the secure store, because the screens before the first PIN and after a wipe need them too. */
export function createSettingsService({ secureItems }) {
  const enqueueTask = createTaskQueue();

  async function readSettings() {
    return { ...DEFAULT_SETTINGS, ...(await secureItems.settings.readValue()) };
  }

  function updateSettings(patch) {
    return enqueueTask(async () => {
      const settings = { ...(await readSettings()), ...patch };
      await secureItems.settings.writeValue(settings);
      return settings;
    });
  }

  return { readSettings, updateSettings };
}
