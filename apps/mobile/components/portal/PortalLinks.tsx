import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

const FOR_KIDS = [
  { href: '/gift', title: 'Gifts', icon: Gift },
  { href: '/allowance', title: 'Allowance & Promises', icon: CalendarClock },
  { href: '/reports', title: 'Reports', icon: ChartColumn },
  { href: '/assign', title: 'Assign Lessons', icon: GraduationCap },
  { href: '/link-child', title: 'Link a child', icon: UserPlus },
] as const;

const FOR_PARENT = [
  { href: '/plan', title: 'Plan', icon: BadgeCheck },
  { href: '/help', title: 'Help', icon: LifeBuoy },
  { href: '/account', title: 'Account & Deletion', icon: UserCog },
] as const;

type Link = (typeof FOR_KIDS | typeof FOR_PARENT)[number];

const linkRow = ({ href, title, icon }: Link): ReactElement => (
  <Row key={href} icon={icon} title={title} onPress={() => router.push(href)} />
);

export function PortalLinks({ hasKids }: { hasKids: boolean }): ReactElement {
  return (
    <>
      {hasKids && <RowGroup title="For your kids">{FOR_KIDS.map(linkRow)}</RowGroup>}
      <RowGroup title="Your account">{FOR_PARENT.map(linkRow)}</RowGroup>
    </>
  );
}
