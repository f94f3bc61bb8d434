import type { ReactElement } from "react";

import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { StackHeader } from "@/components/ui/Headers";
import { Screen } from "@/components/ui/Screen";

export function MissingWordScreen({ isLoading }: { isLoading: boolean }): ReactElement {
  return (
    <Screen header={<StackHeader />}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="book-remove-outline"
          title="This word was deleted"
          message="You can add it again from Home at any time."
        />
      )}
    </Screen>
  );
}
