import { createStore } from "zustand/vanilla";

/** The key of the student's stored photo, or null without one. */
export function getPhotoKey(student) {
  return student?.storedPhotoVersion ? `${student.id}/${student.storedPhotoVersion}` : null;
}

/** Decrypted photos, in memory only. An entry is {} while it loads, and then { uri } or { error }. */
export function createPhotoStore({ photoService }) {
  return createStore((set, get) => {
    const setEntry = (key, entry) => set({ photos: { ...get().photos, [key]: entry } });

    return {
      photos: {},

      async loadPhoto(studentId, key) {
        if (key in get().photos) return;
        setEntry(key, {});
        const entry = await photoService.readPhotoUri(studentId).then(
          (uri) => ({ uri }),
          (error) => ({ error }),
        );
        if (key in get().photos) setEntry(key, entry);
      },

      /** Drops the entries that failed, and those that are not a stored photo of one of students. */
      retainPhotos(students) {
        const keys = new Set(students.map(getPhotoKey));
        const entries = Object.entries(get().photos).filter(([key, entry]) => keys.has(key) && !entry.error);
        set({ photos: Object.fromEntries(entries) });
      },
    };
  });
}
