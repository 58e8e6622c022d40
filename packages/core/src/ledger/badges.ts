import type { BadgeTier } from './types';

/** Each badge, with the number of completed goals that earns it. */
export const BADGES: readonly { tier: BadgeTier; goals: number }[] = [
  { tier: 'bronze', goals: 1 },
  { tier: 'silver', goals: 2 },
  { tier: 'gold', goals: 5 },
];

export const badgeEarnedAt = (completedGoals: number): BadgeTier | null =>
  BADGES.find(({ goals }) => goals === completedGoals)?.tier ?? null;

export function nextBadge(completedGoals: number): { tier: BadgeTier; goalsToGo: number } | null {
  const next = BADGES.find(({ goals }) => goals > completedGoals);
  return next ? { tier: next.tier, goalsToGo: next.goals - completedGoals } : null;
}
