import { daysBetween, type Day, type Milestone } from '@ksg/core';

const STARTERS_PER_REPORT = 3;
const FIRST_MONDAY = '1970-01-05';

/** Questions for a parent to ask. Each suits any age, and a week with or without savings. */
const STARTERS: Record<Milestone, string[]> = {
  0: [
    'What would you most like to save for right now, and why that?',
    'What is one small amount you could put aside this week?',
    'Did you want to buy anything last week? Do you still want it?',
    'Where is a good place to keep the money you put aside?',
    'What is something you could do to earn a little extra?',
    'Would you like to hear about something I once saved up for?',
    'Which day of the week would make a good saving day?',
    'How do you tell something you need from something you want?',
    'What makes saving hard, and how could I help?',
  ],
  25: [
    'You passed a quarter of your goal. What helped you get started?',
    'What can you make out in your goal’s picture so far?',
    'When do you think you will be halfway there?',
    'Where did the first quarter of your goal come from?',
    'Was getting started easier or harder than you expected?',
    'What did you skip buying so that you could save?',
    'Which suits you better: a little every day, or more once a week?',
    'What made you choose this goal over all the others?',
    'What could remind you of your goal when you feel like spending?',
  ],
  50: [
    'You passed halfway! What are you proudest of so far?',
    'Do you want your goal as much as you did on the first day?',
    'How could we celebrate halfway without spending anything?',
    'What worked in the first half that you want to keep doing?',
    'Will the second half go faster or slower? Why?',
    'Shall we check whether the price has changed since you started?',
    'What has tempted you most along the way, and what did you do?',
    'Does your target date still feel right?',
    'What would you tell a friend who is just starting to save?',
  ],
  75: [
    'You passed three quarters. What is your plan for the last part?',
    'What is the first thing you will do when you reach your goal?',
    'Could there be extra costs, like tax or shipping, to plan for?',
    'Is waiting easier or harder now that you are close?',
    'Shall we compare prices in a few places before you finish?',
    'How many more times do you think you will need to save?',
    'If something else caught your eye today, how would you choose?',
    'Which saving habit has become easy for you?',
    'Who would you like to tell when you get there?',
  ],
  100: [
    'You reached your goal! How does it feel?',
    'What was the hardest part, and how did you get through it?',
    'What would you like to save for next?',
    'Now that you have the money, do you still want to spend it the same way?',
    'What would you do differently with your next goal?',
    'Does something feel different when you have saved up for it?',
    'Was it worth the wait? What makes you say so?',
    'Would you like to keep putting a little aside for surprises?',
    'Who helped you get there, and how could you thank them?',
  ],
};

/** Each week takes the next three, so neighbouring weeks never share one. */
export function startersFor(milestone: Milestone, week: Day): string[] {
  const library = STARTERS[milestone];
  const first = ((daysBetween(FIRST_MONDAY, week) / 7) * STARTERS_PER_REPORT) % library.length;
  return [...library, ...library].slice(first, first + STARTERS_PER_REPORT);
}
