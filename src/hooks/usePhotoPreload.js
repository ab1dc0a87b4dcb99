import { useEffect } from "react";

import { getPhotoKey } from "../store/photo.store";
import { useStores } from "./useStores";

/** Decrypts the student's photo ahead of usePhotoUri, without rendering the caller. */
export function usePhotoPreload(student) {
  const { photoStore } = useStores();
  useEffect(() => {
    const key = getPhotoKey(student);
    if (key) photoStore.getState().loadPhoto(student.id, key);
  }, [photoStore, student]);
}
