import type { Lesson } from '../../types';
import { SAVING_MIDDLE } from './savingMiddle';
import { SAVING_TEEN } from './savingTeen';
import { SAVING_YOUNG } from './savingYoung';

export const SAVING_LESSONS: Lesson[] = [...SAVING_YOUNG, ...SAVING_MIDDLE, ...SAVING_TEEN];
