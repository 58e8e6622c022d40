import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/constants/colors';
import { radius, size } from '@/constants/layout';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  /** Leaves out the circle. */
  plain?: boolean;
};

export function IconButton({
  icon: Icon,
  label,
  tone = 'text',
  plain,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !plain && styles.circle, style]}
      {...props}
    >
      <Icon size={22} color={colors[tone]} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
}));
