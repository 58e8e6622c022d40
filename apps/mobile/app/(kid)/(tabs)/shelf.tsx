import type { ReactElement } from 'react';
import { GoalShelf } from '@/components/goals/GoalShelf';
import { Screen } from '@/components/Screen';

export default function ShelfScreen(): ReactElement {
  return (
    <Screen title="Shelf" scroll={false}>
      <GoalShelf />
    </Screen>
  );
}
