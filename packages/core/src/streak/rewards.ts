const CHEER_DAYS = [3, 7, 14, 30, 100] as const;
export type CheerDay = (typeof CHEER_DAYS)[number];

/** The highest cheer that a streak reached in going from one length to another. */
export const cheerBetween = (before: number, after: number): CheerDay | undefined =>
  CHEER_DAYS.filter((days) => before < days && days <= after).pop();

export const nextCheer = (streakDays: number): CheerDay | undefined =>
  CHEER_DAYS.find((days) => days > streakDays);

/** The coin total that unlocks each of the coach's outfits. Coins are never spent. */
export const OUTFIT_COINS = {
  none: 0,
  cap: 30,
  scarf: 80,
  glasses: 150,
  cape: 240,
  crown: 400,
} as const;
export type Outfit = keyof typeof OUTFIT_COINS;

export const OUTFITS = Object.keys(OUTFIT_COINS) as Outfit[];

export const isUnlocked = (outfit: Outfit, coins: number): boolean => coins >= OUTFIT_COINS[outfit];

export const nextOutfit = (coins: number): Outfit | undefined =>
  OUTFITS.find((outfit) => !isUnlocked(outfit, coins));

/** The best outfit that a change of coin total unlocked. */
export const outfitBetween = (before: number, after: number): Outfit | undefined =>
  OUTFITS.filter((outfit) => !isUnlocked(outfit, before) && isUnlocked(outfit, after)).pop();
