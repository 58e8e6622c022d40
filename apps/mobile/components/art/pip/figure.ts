import type { CoachMood } from '@ksg/lessons';

import type { Art } from '../shapes';
import { HEAD, NOSE, TORSO } from './body';
import { POSES } from './moods';
import { type CoachOutfit, OUTFITS } from './outfits';

/** All of Pip but the tail and the open eyes, which move on their own. */
export function figure(mood: CoachMood, outfit: CoachOutfit): Art {
  const { face, arms } = POSES[mood];
  const { back = [], neck = [], head = [] } = OUTFITS[outfit];
  return [back, TORSO, neck, HEAD, face, NOSE, head, arms];
}
