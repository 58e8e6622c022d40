import type { Goal } from '@ksg/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { size } from '@/constants/layout';
import { useBand } from '@/hooks/useBand';
import { useToday } from '@/hooks/useToday';
import { coachTip } from '@/lib/lessons/coachTip';
import { CoachBubble } from './CoachBubble';

export function CoachTip({ goal }: { goal: Goal }): ReactElement {
  return (
    <CoachBubble mood="happy" size={size.touch} still>
      <Text variant="small">{coachTip(useBand(), goal, useToday())}</Text>
    </CoachBubble>
  );
}
