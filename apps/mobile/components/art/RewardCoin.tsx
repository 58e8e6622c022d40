import type { ReactElement } from 'react';

import { Drawing } from './Drawing';
import { REWARD_COIN } from './rewardArt';

export function RewardCoin({ size }: { size: number }): ReactElement {
  return <Drawing art={REWARD_COIN} width={size} />;
}
