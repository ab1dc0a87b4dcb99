import { useContext } from "react";

import { StoresContext } from "../store/StoresProvider";

export function useStores() {
  return useContext(StoresContext);
}
