import type { Lesson } from '../../types';
import { EARNING_MIDDLE } from './earningMiddle';
import { EARNING_TEEN } from './earningTeen';
import { EARNING_YOUNG } from './earningYoung';

export const EARNING_LESSONS: Lesson[] = [...EARNING_YOUNG, ...EARNING_MIDDLE, ...EARNING_TEEN];
