import { selectSelectedTerm } from "../domain/view/selectors";
import { useStores } from "./useStores";
import { useView } from "./useView";

/** terms is sorted newest first. */
export function useTerms() {
  const { selectTerm } = useStores().dataStore.getState();
  return useView((view) => ({
    terms: view.serverState.roster.terms,
    selectedTerm: selectSelectedTerm(view),
    selectTerm,
  }));
}
