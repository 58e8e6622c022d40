export const REVEAL_STEPS = 10;

const MILESTONES = [100, 75, 50, 25] as const;
export type Milestone = (typeof MILESTONES)[number] | 0;

/** Rounded down, so that 100 means reached. */
export function percentSaved(totalCents: number, targetCents: number): number {
  return Math.min(100, Math.floor((totalCents * 100) / targetCents));
}

export function revealStep(totalCents: number, targetCents: number): number {
  return Math.floor((percentSaved(totalCents, targetCents) * REVEAL_STEPS) / 100);
}

/** What must still be put aside to clear the next piece of the picture; 0 once all is clear. */
export function centsToNextStep(totalCents: number, targetCents: number): number {
  const nextStep = revealStep(totalCents, targetCents) + 1;
  return nextStep > REVEAL_STEPS
    ? 0
    : Math.ceil((targetCents * nextStep) / REVEAL_STEPS) - totalCents;
}

/** The highest milestone that a change of total took from below to at or above. */
export function milestoneCrossed(
  beforeCents: number,
  afterCents: number,
  targetCents: number,
): Milestone {
  const before = percentSaved(beforeCents, targetCents);
  const after = percentSaved(afterCents, targetCents);
  return MILESTONES.find((milestone) => before < milestone && after >= milestone) ?? 0;
}
