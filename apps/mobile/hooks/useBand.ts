import { bandFor, yearOf, type Band } from '@ksg/core';
import { useMe } from './useMe';
import { useToday } from './useToday';

/** The band of whoever has the app open. An adult counts as the oldest. */
export const useBand = (): Band => bandFor(useMe().user.birth_year ?? 0, yearOf(useToday()));
