import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AddSavingsSheet } from '@/components/savings/AddSavingsSheet';
import { GiftChoices } from '@/components/savings/GiftChoices';
import { WaitingBanner } from '@/components/savings/WaitingBanner';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useGoal } from '@/hooks/useGoals';
import { useWriteGuard } from '@/hooks/useWriteGuard';

export default function RecordGift(): ReactElement {
  const { kid_id, goal_id } = useLocalSearchParams<{ kid_id?: string; goal_id?: string }>();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const guard = useWriteGuard();
  const choose = (id: string): void => guard(() => setChosenId(id));

  const chooseLinked = useEffectEvent(choose);
  useEffect(() => {
    if (goal_id) chooseLinked(goal_id);
  }, [goal_id]);

  return (
    <Screen back title="Record a gift">
      <Text tone="secondary">
        Choose the goal. A gift counts toward it, and shows apart from your child’s own savings.
      </Text>
      <WaitingBanner />
      <GiftChoices firstKidId={kid_id} onChoose={({ id }) => choose(id)} />
      {chosenId && <GiftSheet goalId={chosenId} onClose={() => setChosenId(null)} />}
    </Screen>
  );
}

function GiftSheet({ goalId, onClose }: { goalId: string; onClose: () => void }): ReactElement {
  return <AddSavingsSheet visible kind="gift" goal={useGoal(goalId).data} onClose={onClose} />;
}
