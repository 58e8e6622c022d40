import type { Lesson } from '../../types';
import { SPENDING_MIDDLE } from './spendingMiddle';
import { SPENDING_TEEN } from './spendingTeen';
import { SPENDING_YOUNG } from './spendingYoung';

export const SPENDING_LESSONS: Lesson[] = [...SPENDING_YOUNG, ...SPENDING_MIDDLE, ...SPENDING_TEEN];
