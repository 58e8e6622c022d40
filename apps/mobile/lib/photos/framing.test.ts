import fc from 'fast-check';
import { CENTERED, cropOf, reframe } from './framing';

test('a panorama is framed at its middle', () => {
  expect(cropOf({ width: 12_000, height: 900 }, CENTERED)).toEqual({
    originX: 5400,
    originY: 0,
    width: 1200,
    height: 900,
  });
});

test('however it is moved, the frame is 4:3 and inside the photo', () => {
  const side = fc.integer({ min: 1, max: 12_000 });
  const share = fc.double({ min: -3, max: 3, noNaN: true });
  const move = fc.record({ right: share, down: share, scale: share.map(Math.exp) });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.array(move), (photo, moves) => {
      const framing = moves.reduce((last, by) => reframe(photo, last, by), CENTERED);
      const { originX, originY, width, height } = cropOf(photo, framing);
      expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
      expect(originX + width).toBeLessThanOrEqual(photo.width);
      expect(originY + height).toBeLessThanOrEqual(photo.height);
      expect(Math.abs(width * 3 - height * 4)).toBeLessThanOrEqual(4);
    }),
    { seed: 7, numRuns: 300 },
  );
});
