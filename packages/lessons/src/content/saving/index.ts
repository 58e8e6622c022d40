import type { Lesson } from '../../types';
import { SAVING_YOUNG } from './savingYoung';

export const SAVING_LESSONS: Lesson[] = [...SAVING_YOUNG];
