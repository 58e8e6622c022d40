import type { Band, Illustration } from '@ksg/core';

export interface Starter {
  name: string;
  illustration: Illustration;
  dollars: number;
  months: number;
}

/** First goals that an allowance or a first job can reach at each age. */
export const STARTERS: Record<Band, Starter[]> = {
  '6-9': [
    { name: 'Toy robot', illustration: 'toy', dollars: 15, months: 1 },
    { name: 'Art set', illustration: 'art', dollars: 10, months: 1 },
    { name: 'Soccer ball', illustration: 'sports', dollars: 20, months: 3 },
    { name: 'A present', illustration: 'gift', dollars: 8, months: 1 },
  ],
  '10-13': [
    { name: 'Video game', illustration: 'game', dollars: 60, months: 3 },
    { name: 'Bike', illustration: 'bike', dollars: 120, months: 6 },
    { name: 'Sneakers', illustration: 'shoes', dollars: 70, months: 3 },
    { name: 'Book series', illustration: 'books', dollars: 30, months: 1 },
  ],
  '14-18': [
    { name: 'Phone', illustration: 'phone', dollars: 400, months: 6 },
    { name: 'Concert', illustration: 'music', dollars: 90, months: 3 },
    { name: 'First car', illustration: 'car', dollars: 2500, months: 24 },
    { name: 'College', illustration: 'college', dollars: 1000, months: 12 },
  ],
};

export const starterFor = (illustration: string | undefined): Starter | undefined =>
  Object.values(STARTERS)
    .flat()
    .find((starter) => starter.illustration === illustration);
