/** Pictures for a goal that has no photo. The first is the default. */
export const ILLUSTRATIONS = [
  'treasure',
  'bike',
  'game',
  'pet',
  'trip',
  'car',
  'college',
  'phone',
  'music',
  'sports',
  'art',
  'shoes',
  'toy',
  'gift',
  'books',
  'camping',
] as const;

export type Illustration = (typeof ILLUSTRATIONS)[number];
