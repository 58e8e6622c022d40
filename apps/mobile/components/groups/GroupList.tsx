import type { GroupsOverview } from '@ksg/core';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GoalCard } from '@/components/goals/GoalCard';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { WaitingBanner } from '@/components/savings/WaitingBanner';
import { Screen } from '@/components/Screen';
import { useGoals } from '@/hooks/useGoals';
import { groupsApi } from '@/lib/api/groupsApi';

type Props = { action?: ReactNode; news?: (overview: GroupsOverview) => ReactNode };

/** A grown-up's group goals, the active ones first. */
export function GroupList({ action, news }: Props): ReactElement {
  const query = useGoals();
  const { data: overview } = groupsApi.useGetGroupsOverviewQuery(undefined, {
    pollingInterval: 10_000,
    skipPollingIfUnfocused: true,
  });
  return (
    <Screen title="Group goals" action={action}>
      <WaitingBanner />
      {!!overview?.waiting_count && (
        <Notice
          icon={Hourglass}
          title="Waiting to be let in"
          message="The goal shows up here once its family says yes."
        />
      )}
      {overview && news?.(overview)}
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon={UsersRound}
            title="No group goals yet"
            message="Save for one thing together. Got an invite code? Join with it below."
          />
        }
      >
        {(goals) =>
          [...goals]
            .sort((a, b) => Number(b.status === 'active') - Number(a.status === 'active'))
            .map((goal) => <GoalCard key={goal.id} compact goal={goal} />)
        }
      </QueryState>
      <Button
        variant="secondary"
        icon={Ticket}
        label="Join with a code"
        onPress={() => router.push('/join')}
      />
    </Screen>
  );
}
