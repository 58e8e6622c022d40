import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import type { ShownGoal } from '@/hooks/useGoals';
import { useGetFamilyQuery } from '@/lib/api/familyApi';
import { GoalChoices } from './GoalChoices';

type Props = { firstKidId?: string; onChoose: (goal: ShownGoal) => void };

/** Every goal that a parent can record a gift on, child by child. */
export function GiftChoices({ firstKidId, onChoose }: Props): ReactElement {
  const family = useGetFamilyQuery();
  return (
    <QueryState
      query={family}
      isEmpty={({ kids }) => kids.length === 0}
      empty={
        <EmptyState
          icon={UserRoundPlus}
          title="Link a child first"
          message="A gift goes toward one of your child’s goals."
          action={{ label: 'Link a child', onPress: () => router.push('/link-child') }}
        />
      }
    >
      {({ kids }) =>
        [...kids]
          .sort((a, b) => Number(b.id === firstKidId) - Number(a.id === firstKidId))
          .map((kid) => <GoalChoices key={kid.id} kid={kid} kind="gift" onChoose={onChoose} />)
      }
    </QueryState>
  );
}
