import type { Band, MoneyPiece } from '@ksg/core';

import type { PictureName } from './pictures';

export const TOPICS = ['saving', 'earning', 'spending', 'investing', 'credit', 'risk'] as const;
export type Topic = (typeof TOPICS)[number];

export type CoachMood = 'happy' | 'thinking' | 'surprised' | 'cheering' | 'proud' | 'kind';

interface CoachLed {
  /** What the coach says on this card. It is also read aloud. */
  say: string;
  mood: CoachMood;
}

export interface StoryCard extends CoachLed {
  kind: 'story';
  /** One to three pictures, shown side by side. */
  pictures: PictureName[];
  /** The card's point in a few words, shown under the pictures. */
  caption?: string;
}

/** Sort three to six items into two groups. */
export interface SortCard extends CoachLed {
  kind: 'sort';
  groups: [string, string];
  items: { label: string; picture: PictureName; group: 0 | 1; why: string }[];
}

/** Count out an exact amount from coins and bills. */
export interface CountCard extends CoachLed {
  kind: 'count';
  picture: PictureName;
  target_cents: number;
  pieces: MoneyPiece[];
  after: string;
}

export interface Deal {
  label: string;
  picture: PictureName;
  detail: string;
  /** The coach's reply when this deal is picked. */
  reply: string;
}

/** Pick the better of two deals. */
export interface CompareCard extends CoachLed {
  kind: 'compare';
  deals: [Deal, Deal];
  better: 0 | 1;
}

/** Choose one of two or three paths and see what follows. No path is marked wrong. */
export interface ChooseCard extends CoachLed {
  kind: 'choose';
  options: { label: string; picture: PictureName; outcome: string; mood: CoachMood }[];
}

/** Slide through the years and watch interest grow, compounded once a year. */
export interface GrowCard extends CoachLed {
  kind: 'grow';
  /** Whether the growing amount is saved or owed. */
  side: 'saved' | 'owed';
  start_cents: number;
  /** Added at the end of each year. */
  yearly_cents: number;
  /** A made-up example rate in whole percent. */
  rate_percent: number;
  max_years: number;
  after: string;
}

/** Try the idea on the kid's own goal, or on an example when there is none. */
export interface GoalCard extends CoachLed {
  kind: 'goal';
  /** `weekly`: how long the goal takes at each amount. `once`: how far one amount moves it. */
  tryOut: 'weekly' | 'once';
  amounts_cents: number[];
  after: string;
}

export type Card =
  StoryCard | SortCard | CountCard | CompareCard | ChooseCard | GrowCard | GoalCard;

export interface Choice {
  text: string;
  /** Required in the 6–9 band. */
  picture?: PictureName;
  /** The coach's reply: why this choice is right, or why it is not. */
  why: string;
}

export interface Question {
  ask: string;
  right: Choice;
  wrong: Choice[];
  /** The arithmetic behind a numeric answer, such as `3 * 2.50`. The content checks recompute it. */
  sum?: string;
}

export interface Lesson {
  /** Stored with each completion, so it never changes. */
  id: string;
  band: Band;
  topic: Topic;
  title: string;
  picture: PictureName;
  coins: number;
  cards: Card[];
  /** The bank from which three questions are drawn. */
  quiz: Question[];
  /** One thing to try in real life. */
  tryIt: string;
}
