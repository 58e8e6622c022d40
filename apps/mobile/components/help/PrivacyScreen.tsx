import { Fragment, type ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

const SECTIONS = {
  'In short':
    'We store only what the app needs to work. There are no ads and no tracking, and nothing is sold. No money moves, so we never ask for a bank account.',
  'What is stored':
    'Your name and time zone, your e-mail or Apple sign-in if you use one, and a kid’s birth year. Goals, photos, amounts, notes, badges and lesson progress. For parents, also consents, the plan’s status, notices, reports, allowances, promises and messages to support. Location and other hidden details are removed from photos.',
  'Who sees it':
    'A kid and the parents in their family. People in a group goal see that goal; those from outside the family see first names and amounts, and no notes but their own. Messages to support are mailed to the people who run this service.',
  'Children under 13':
    'A parent must approve the account before it can be used. An account that nobody approves is deleted after 7 days.',
  'For how long':
    'Records stay until you delete the goal or the account. A photo that no goal uses is removed after a day. A sign-in ends after 90 days without use.',
  'Download or delete':
    'Open Account & Deletion to download your records or delete your account. A parent can do both for their child. When a child under 13 asks, their parents are told and it waits 7 days. Deletion is complete within 30 days, backups included. Amounts added to someone else’s goal stay, with no name or note. Mail already sent, such as a message to support, is not erased.',
};

/** Open to people who are not signed in. */
export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy" back>
      {Object.entries(SECTIONS).map(([title, text]) => (
        <Fragment key={title}>
          <Text heading variant="section">
            {title}
          </Text>
          <Text tone="secondary">{text}</Text>
        </Fragment>
      ))}
    </Screen>
  );
}
