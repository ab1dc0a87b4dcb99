import { useEffect } from "react";
import { useStore } from "zustand";

import { getPhotoKey } from "../store/photo.store";
import { useStores } from "./useStores";

/** The student's decrypted photo as a data URI. Null while it loads, and without a readable photo. */
export function usePhotoUri(student) {
  const { photoStore } = useStores();
  const studentId = student?.id;
  const key = getPhotoKey(student);
  const entry = useStore(photoStore, (state) => state.photos[key]);

  useEffect(() => {
    if (key && !entry) photoStore.getState().loadPhoto(studentId, key);
  }, [photoStore, studentId, key, entry]);

  return entry?.uri ?? null;
}
