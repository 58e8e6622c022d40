import type { Lesson } from '../../types';
import { RISK_MIDDLE } from './riskMiddle';
import { RISK_TEEN } from './riskTeen';
import { RISK_YOUNG } from './riskYoung';

export const RISK_LESSONS: Lesson[] = [...RISK_YOUNG, ...RISK_MIDDLE, ...RISK_TEEN];
