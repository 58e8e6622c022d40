import type { BadgeTier } from '@ksg/core';
import type { ReactElement } from 'react';

import { Drawing } from './Drawing';
import { LOCKED_MEDAL, MEDALS } from './rewardArt';

interface BadgeMedalProps {
  tier: BadgeTier;
  size: number;
  locked?: boolean;
}

export function BadgeMedal({ tier, size, locked = false }: BadgeMedalProps): ReactElement {
  return <Drawing art={locked ? LOCKED_MEDAL : MEDALS[tier]} width={size} />;
}
