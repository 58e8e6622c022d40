import type { ReactElement } from 'react';

import { Drawing } from './Drawing';
import { LOCKED_MEDAL, MEDALS, type MedalTier } from './rewardArt';

interface BadgeMedalProps {
  tier: MedalTier;
  size: number;
  locked?: boolean;
}

export function BadgeMedal({ tier, size, locked = false }: BadgeMedalProps): ReactElement {
  return <Drawing art={locked ? LOCKED_MEDAL : MEDALS[tier]} width={size} />;
}
