import type { Lesson } from '../../types';
import { INVESTING_MIDDLE } from './investingMiddle';
import { INVESTING_TEEN } from './investingTeen';
import { INVESTING_YOUNG } from './investingYoung';

export const INVESTING_LESSONS: Lesson[] = [
  ...INVESTING_YOUNG,
  ...INVESTING_MIDDLE,
  ...INVESTING_TEEN,
];
