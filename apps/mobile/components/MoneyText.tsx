import { formatCents } from '@ksg/core';
import type { ComponentProps, ReactElement } from 'react';
import { maxFontScale, moneyStyle } from '@/constants/typography';
import { Text } from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'variant' | 'children'> & {
  cents: number;
  size?: 14 | 16 | 24 | 28 | 36 | 42;
  prefix?: string;
  suffix?: string;
};

export function MoneyText({
  cents,
  size = 16,
  prefix = '',
  suffix = '',
  style,
  ...props
}: Props): ReactElement {
  return (
    <Text maxFontSizeMultiplier={maxFontScale(size)} style={[moneyStyle(size), style]} {...props}>
      {prefix + formatCents(cents) + suffix}
    </Text>
  );
}
