import type { PictureName } from '@ksg/lessons';

import type { Art } from '../shapes';
import { CHART_PICTURES } from './charts';
import { FOOD_PICTURES } from './food';
import { GROWTH_PICTURES } from './growth';
import { IDEA_PICTURES } from './ideas';
import { MONEY_PICTURES } from './money';
import { PEOPLE_PICTURES } from './people';
import { PLAY_PICTURES } from './play';
import { SAFETY_PICTURES } from './safety';
import { THING_PICTURES } from './things';
import { WORK_PICTURES } from './work';

/** Every lesson picture, each on a 64 grid. */
export const PICTURES: Record<PictureName, Art> = {
  ...CHART_PICTURES,
  ...FOOD_PICTURES,
  ...GROWTH_PICTURES,
  ...IDEA_PICTURES,
  ...MONEY_PICTURES,
  ...PEOPLE_PICTURES,
  ...PLAY_PICTURES,
  ...SAFETY_PICTURES,
  ...THING_PICTURES,
  ...WORK_PICTURES,
};
