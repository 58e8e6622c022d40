import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '@/constants/colors';
import { maxFontScale, textStyles, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  center?: boolean;
  /** Lets screen readers jump here. */
  heading?: boolean;
};

export function Text({
  variant = 'body',
  tone,
  center,
  heading,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = colors[tone ?? (variant === 'overline' ? 'secondary' : 'text')];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': variant === 'title' ? 1 : 2 })}
      maxFontSizeMultiplier={maxFontScale(textStyles[variant].fontSize)}
      style={[textStyles[variant], { color }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
