import { addDays, formatDay, type Day, type WeeklyReport } from '@ksg/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { useGetReportsQuery } from '@/lib/api/reportsApi';

const WEEKS_AT_A_TIME = 12;

const weekName = ({ week_start }: WeeklyReport, today: Day): string =>
  `${formatDay(week_start, today)} to ${formatDay(addDays(week_start, 6), today)}`;

const saves = ({ save_count }: WeeklyReport): string =>
  save_count === 1 ? '1 save' : `${save_count || 'No'} saves`;

const milestone = ({ furthest_milestone }: WeeklyReport): string =>
  furthest_milestone ? `${furthest_milestone}% milestone` : 'No new milestone';

type Props = { kid: { id: string; display_name: string }; onOpenWeek: () => void };

/** One week in full, the latest at first, above the list of the others. */
export function KidReports({ kid, onOpenWeek }: Props): ReactElement {
  const query = useGetReportsQuery(kid.id);
  const today = useToday();
  const [openId, setOpenId] = useState<string>();
  const [listed, setListed] = useState(WEEKS_AT_A_TIME);
  const reports = query.data?.reports ?? [];
  const open = reports.find(({ id }) => id === openId) ?? reports[0];
  const others = reports.filter((report) => report !== open);

  if (!open) {
    return (
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={CalendarClock}
            title="No report yet"
            message={`${kid.display_name}’s first report comes on Monday at 6:00 AM. Check back then.`}
          />
        )}
      </QueryState>
    );
  }
  return (
    <>
      <Text heading variant="section">
        {`${kid.display_name}’s week, ${weekName(open, today)}`}
      </Text>
      <RowGroup>
        <Row icon={PiggyBank} tone="green" title={saves(open)} subtitle="Gifts aren’t counted" />
        <Row icon={Flag} tone="violet" title={milestone(open)} subtitle="Furthest on any goal" />
      </RowGroup>
      <RowGroup title="Conversation starters">
        {open.starters.map((starter) => (
          <Row key={starter} title={starter} />
        ))}
      </RowGroup>
      {others.length > 0 && (
        <RowGroup title="Other weeks">
          {others.slice(0, listed).map((report) => (
            <Row
              key={report.id}
              title={weekName(report, today)}
              subtitle={`${saves(report)} · ${milestone(report)}`}
              onPress={() => {
                setOpenId(report.id);
                onOpenWeek();
              }}
            />
          ))}
        </RowGroup>
      )}
      {others.length > listed && (
        <Button
          variant="secondary"
          label="Show earlier weeks"
          onPress={() => setListed(listed + WEEKS_AT_A_TIME)}
        />
      )}
    </>
  );
}
