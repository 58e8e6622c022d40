import { DAY_MS, formatCentsShort, type Band, type Day, type Goal } from '@ksg/core';

const NEARLY_PERCENT = 80;

type Tips = Record<'datePassed' | 'fresh' | 'nearly', string> & { underWay: string[] };

function tipsFor(band: Band, goal: Goal): Tips {
  const { name, percent } = goal;
  const left = formatCentsShort(goal.target_cents - goal.total_cents);
  const week = formatCentsShort(goal.plan?.week_cents ?? 0);
  const tips: Record<Band, Tips> = {
    '6-9': {
      datePassed: `${name} can wait for you! Pick a new day. All you saved still counts.`,
      fresh: `Find a jar for ${name}. Even one coin is a start. Plink!`,
      nearly: `Just ${left} to go for ${name}! My tail will not keep still.`,
      underWay: [
        `Draw ${name} and tape it to your jar. I did that with an acorn!`,
        `Next time you get coins, you could keep a few for ${name}.`,
        `Count your jar for ${name} with a grown-up. Does it match this number?`,
      ],
    },
    '10-13': {
      datePassed: `Plans change. Give ${name} a new date and I’ll redo the math.`,
      fresh: `Any amount gets ${name} moving. The plan works out to ${week} a week.`,
      nearly: `${left} to go for ${name}. A good time to check the price again.`,
      underWay: [
        `${week} a week reaches ${name} on time. Picking one day for it helps.`,
        `When money comes in, try giving ${name} its share first.`,
        `You’re ${percent}% of the way to ${name}. Could a sale shorten the rest?`,
      ],
    },
    '14-18': {
      datePassed: `The date for ${name} was an estimate. Set a new one and the plan adjusts.`,
      fresh: `${name} takes ${week} a week. If that’s steep, a later date lowers it.`,
      nearly: `${left} left on ${name}. Check whether tax or fees change the target.`,
      underWay: [
        `${week} a week covers ${name}. Tie it to the day money comes in.`,
        `Keep the money for ${name} apart from what you spend. Distance helps.`,
        `${name} is ${percent}% funded. Comparing prices might close part of the gap.`,
      ],
    },
  };
  return tips[band];
}

/** One tip about an active goal. While the goal is under way it changes each day. */
export function coachTip(band: Band, goal: Goal, today: Day): string | undefined {
  const tips = tipsFor(band, goal);
  if (!goal.plan) return tips.datePassed;
  if (goal.total_cents === 0) return tips.fresh;
  if (goal.percent >= NEARLY_PERCENT) return tips.nearly;
  return tips.underWay[(Date.parse(today) / DAY_MS) % tips.underWay.length];
}
