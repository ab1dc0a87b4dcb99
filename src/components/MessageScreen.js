import { EmptyState } from "./EmptyState";
import { Screen, ScrollContent } from "./Screen";

/** A whole screen that holds one EmptyState. */
export function MessageScreen({ footer, ...emptyStateProps }) {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState {...emptyStateProps} />
        {footer}
      </ScrollContent>
    </Screen>
  );
}
