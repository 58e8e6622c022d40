import { ILLUSTRATIONS, MONEY_PIECES } from '@ksg/core';
import { PICTURE_NAMES } from '@ksg/lessons';
import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { ILLUSTRATION_PICTURES } from '@/constants/illustrations';

import { BadgeMedal } from './BadgeMedal';
import { Coach } from './Coach';
import { Flame } from './Flame';
import { LessonPicture } from './LessonPicture';
import { MoneyPiece } from './MoneyPiece';
import { RewardCoin } from './RewardCoin';

const MOODS = ['happy', 'thinking', 'surprised', 'cheering', 'proud', 'kind'] as const;
const OUTFITS = ['cap', 'scarf', 'glasses', 'cape', 'crown'] as const;
const TIERS = ['bronze', 'silver', 'gold'] as const;

function expectDistinctDrawings(elements) {
  const drawings = elements.map((element) => {
    render(element);
    expect(screen.toJSON().props['aria-hidden']).toBe(true);
    const shapes = screen.UNSAFE_getAllByType(Path).map(({ props }) => props);
    for (const { d, transform } of shapes) {
      expect(d).toMatch(/^M[MLHVCSQTAZ\d\s.-]+$/i);
      expect(transform ?? '').not.toMatch(/NaN|undefined/);
    }
    return JSON.stringify(shapes);
  });
  expect(new Set(drawings).size).toBe(elements.length);
}

describe('each has its own drawing, hidden from screen readers', () => {
  test('lesson pictures', () => {
    expectDistinctDrawings(
      PICTURE_NAMES.map((name) => <LessonPicture key={name} name={name} size={64} />),
    );
  });

  test.each([48, 180])('moods and outfits at %i points', (size) => {
    expectDistinctDrawings([
      ...MOODS.map((mood) => <Coach key={mood} mood={mood} size={size} still />),
      ...OUTFITS.map((outfit) => (
        <Coach key={outfit} mood="happy" outfit={outfit} size={size} still />
      )),
    ]);
  });

  test('money and rewards', () => {
    expectDistinctDrawings([
      ...Object.keys(MONEY_PIECES).map((piece) => (
        <MoneyPiece key={piece} piece={piece} width={64} />
      )),
      ...TIERS.map((tier) => <BadgeMedal key={tier} tier={tier} size={64} />),
      <BadgeMedal key="locked" tier="gold" size={64} locked />,
      <RewardCoin key="coin" size={24} />,
      <Flame key="lit" size={24} />,
      <Flame key="unlit" size={24} lit={false} />,
    ]);
  });
});

test('each goal illustration has a file and its own label', () => {
  const pictures = ILLUSTRATIONS.map((name) => ILLUSTRATION_PICTURES[name]);
  expect(pictures.every(({ source }) => source)).toBe(true);
  expect(new Set(pictures.map(({ label }) => label)).size).toBe(ILLUSTRATIONS.length);
});
