import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import type { useGoal } from '@/hooks/useGoals';

/** A goal's screen while the goal is loading, out of reach or gone. */
export function GoalMissing({ query }: { query: ReturnType<typeof useGoal> }): ReactElement {
  return (
    <Screen back>
      {query.isGone ? (
        <EmptyState
          icon={SearchX}
          title="This goal isn’t here"
          message="It may have been deleted, or it isn’t shared with you."
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </Screen>
  );
}
