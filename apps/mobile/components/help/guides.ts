export type Guide = { title: string; paragraphs: string[] };

export const GUIDES: Guide[] = [
  {
    title: 'Where is the money?',
    paragraphs: [
      'Wherever your family keeps it: a jar, a wallet or a bank account. The app holds and moves no money. It keeps the record.',
      'When your child puts something aside, they add that amount to a goal. Counting the jar together now and then keeps the record true.',
    ],
  },
  {
    title: 'Link a child',
    paragraphs: [
      'Have your child start on their own device. A child under 13 sees a link code right away; a teen finds it under Me.',
      'In Settings, open Kids and parents, then Link a child. Type or scan the code, read what is stored, and approve.',
      'A code lasts 48 hours. A waiting account that nobody approves is deleted after 7 days.',
    ],
  },
  {
    title: 'Add a second parent',
    paragraphs: [
      'Get a parent code in Settings, under Kids and parents. It works once, within 48 hours.',
      'The other parent signs in with their own account and enters it in the same place, before linking any child. You both have the same rights.',
    ],
  },
  {
    title: 'New, lost or shared devices',
    paragraphs: [
      'In Settings, open Kids and parents and choose your child. There you can get a sign-in code for a new device, good for one hour, or sign them out of a lost one.',
      'To share your own device, choose Switch person in Settings. You pick a 4-digit PIN first, and need it to get back in. After five wrong tries you sign in again.',
    ],
  },
  {
    title: 'Goals and the photo',
    paragraphs: [
      'A goal has a name, a picture, a target and a date. The picture clears from the bottom, one tenth for each full 10% saved.',
      'The plan divides what is left by the days, weeks or months to go. If the date passes nothing is lost, and your child can pick a new one.',
      'Reached goals earn badges: bronze for the first, silver for the second and gold for the fifth.',
    ],
  },
  {
    title: 'Record a gift',
    paragraphs: [
      'Open Gifts in the portal, choose one of your child’s personal goals and enter the amount.',
      'A gift counts toward the goal, and is kept apart from what your child saved themselves.',
    ],
  },
  {
    title: 'Fix a wrong amount',
    paragraphs: [
      'Open the goal and find the entry in its history. Undo crosses it out. Fix crosses it out and adds the right amount with the same date.',
      'You can do this for your own entries and your child’s. If the total drops under the target the goal reopens, but a badge is never taken back.',
    ],
  },
  {
    title: 'Allowance and promises',
    paragraphs: [
      'Set a weekly or monthly allowance for each child. Every due date stays listed until you check it off. Dates that pass during a pause are skipped.',
      'A promise is a one-time amount, with or without a date. It counts as owed until you mark it kept or cancel it.',
      'Neither adds anything to a goal. Your child decides how much to save, and records that.',
    ],
  },
  {
    title: 'Saving with no connection',
    paragraphs: [
      'Savings and gifts are kept on the device and sent when the connection returns. Each is counted once. Taking money out needs a connection.',
      'In a browser, clearing the site’s data erases entries that are still waiting.',
    ],
  },
  {
    title: 'When the free month ends',
    paragraphs: [
      'Without the Family plan, the app becomes read-only: no new or changed goals, entries, gifts, allowances, promises or assignments. Nothing is deleted.',
      'Viewing, lessons, help, export and deletion always work. Open Plan in Settings to continue. Your child never sees a price.',
    ],
  },
];
