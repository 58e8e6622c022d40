import type { PlanDetails } from '@ksg/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { MoneyText } from '@/components/MoneyText';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { PlanEndedNotice } from './PlanEndedNotice';

function daysLeftWords(days: number): string {
  if (days === 0) return 'Your free month ends today';
  return `${days} ${days === 1 ? 'day' : 'days'} left in your free month`;
}

export function PlanSummary({ plan }: { plan: PlanDetails }): ReactElement {
  return (
    <>
      {plan.status === 'trial' && (
        <Notice
          tone="violet"
          title={daysLeftWords(plan.trial_days_left)}
          message="After that, adding or changing goals and savings needs the Family plan."
        />
      )}
      {plan.status === 'expired' && <PlanEndedNotice />}
      {plan.status === 'active' && (
        <Notice tone="green" title="Your plan is active" message="It covers your whole family." />
      )}
      <Card style={styles.offer}>
        <Text heading variant="section">
          Family plan
        </Text>
        <MoneyText cents={plan.price_cents} size={36} />
        <Text variant="strong">a month, for the whole family</Text>
        <Text tone="secondary">
          Goals, savings, gifts, allowances and promises for every child. No ads, and your kids
          never see a price.
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.sm } });
