import type { Lesson } from '../../types';
import { CREDIT_MIDDLE } from './creditMiddle';
import { CREDIT_TEEN } from './creditTeen';
import { CREDIT_YOUNG } from './creditYoung';

export const CREDIT_LESSONS: Lesson[] = [...CREDIT_YOUNG, ...CREDIT_MIDDLE, ...CREDIT_TEEN];
