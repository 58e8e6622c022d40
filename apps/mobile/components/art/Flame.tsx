import type { ReactElement } from 'react';

import { Drawing } from './Drawing';
import { LIT_FLAME, UNLIT_FLAME } from './rewardArt';

export function Flame({ size, lit = true }: { size: number; lit?: boolean }): ReactElement {
  return <Drawing art={lit ? LIT_FLAME : UNLIT_FLAME} width={size} />;
}
