import { milestoneCrossed, revealStep, type Milestone } from '@ksg/core';
import { useEffect, useState } from 'react';
import {
  Easing,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { reveal } from '@/constants/reveal';
import { haptics } from '@/lib/haptics';

/** A rise that cleared a piece, passed a milestone, or both. */
export interface Sweep {
  from: number;
  to: number;
  milestone: Milestone;
}

const RISING = { duration: reveal.sweepMs, easing: Easing.inOut(Easing.cubic) };

function sweepBetween(percentBefore: number, percentAfter: number): Sweep | null {
  const [from, to] = [revealStep(percentBefore, 100), revealStep(percentAfter, 100)];
  const milestone = milestoneCrossed(percentBefore, percentAfter, 100);
  return to > from || milestone ? { from, to, milestone } : null;
}

/** Follows a goal's percent. `level` is the number of clear steps, moving while a sweep plays. */
export function useSweep(
  percent: number,
  live: boolean,
  firstPercent: number = percent,
): { level: SharedValue<number>; sweep: Sweep | null } {
  const [seen, setSeen] = useState(firstPercent);
  const [sweep, setSweep] = useState<Sweep | null>(null);
  if (seen !== percent) {
    setSeen(percent);
    setSweep(live ? sweepBetween(seen, percent) : null);
  }

  const step = revealStep(percent, 100);
  const level = useSharedValue(Math.min(step, revealStep(firstPercent, 100)));
  useEffect(() => {
    level.set(sweep ? withDelay(reveal.pauseMs, withTiming(step, RISING)) : step);
    if (!sweep) return;
    const buzz = setTimeout(haptics.success, reveal.pauseMs + reveal.sweepMs / 2);
    const end = setTimeout(() => setSweep(null), reveal.cheerMs);
    return () => {
      clearTimeout(buzz);
      clearTimeout(end);
    };
  }, [level, step, sweep]);

  return { level, sweep };
}
