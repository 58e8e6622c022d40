import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Keypad } from '@/components/Keypad';
import { Text } from '@/components/Text';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { PIN_LENGTH } from '@/lib/session/pin';

type Props = { prompt: string; error?: string; onFilled: (pin: string) => void };

export function PinPad({ prompt, error, onFilled }: Props): ReactElement {
  const styles = useStyles();
  const [pin, setPin] = useState('');

  function press(key: string): void {
    const next = key === 'delete' ? pin.slice(0, -1) : pin + key;
    setPin(next.length < PIN_LENGTH ? next : '');
    if (next.length === PIN_LENGTH) onFilled(next);
  }

  return (
    <>
      <Text aria-live="polite" tone={error ? 'red' : 'secondary'} center>
        {error ?? prompt}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${pin.length} of ${PIN_LENGTH} digits`}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filled]} />
        ))}
      </View>
      <Keypad decimal={false} onKey={press} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, padding: space.sm },
  dot: {
    width: space.lg,
    height: space.lg,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.secondary,
  },
  filled: { borderColor: colors.green, backgroundColor: colors.green },
}));
