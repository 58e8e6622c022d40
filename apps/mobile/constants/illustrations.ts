import type { Illustration } from '@ksg/core';

/** 1200×900 pictures, made from their SVG sources by scripts/renderIllustrations.ts. */
export const ILLUSTRATION_PICTURES: Record<Illustration, { source: number; label: string }> = {
  treasure: { source: require('@/assets/illustrations/treasure.webp'), label: 'Treasure' },
  bike: { source: require('@/assets/illustrations/bike.webp'), label: 'Bike' },
  game: { source: require('@/assets/illustrations/game.webp'), label: 'Game' },
  pet: { source: require('@/assets/illustrations/pet.webp'), label: 'Pet' },
  trip: { source: require('@/assets/illustrations/trip.webp'), label: 'Trip' },
  car: { source: require('@/assets/illustrations/car.webp'), label: 'Car' },
  college: { source: require('@/assets/illustrations/college.webp'), label: 'College' },
  phone: { source: require('@/assets/illustrations/phone.webp'), label: 'Phone' },
  music: { source: require('@/assets/illustrations/music.webp'), label: 'Music' },
  sports: { source: require('@/assets/illustrations/sports.webp'), label: 'Sports' },
  art: { source: require('@/assets/illustrations/art.webp'), label: 'Art' },
  shoes: { source: require('@/assets/illustrations/shoes.webp'), label: 'Shoes' },
  toy: { source: require('@/assets/illustrations/toy.webp'), label: 'Toy' },
  gift: { source: require('@/assets/illustrations/gift.webp'), label: 'Gift' },
  books: { source: require('@/assets/illustrations/books.webp'), label: 'Books' },
  camping: { source: require('@/assets/illustrations/camping.webp'), label: 'Camping' },
};
