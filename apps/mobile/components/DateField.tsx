import { formatDay, type Day } from '@ksg/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { radius, size, space } from '@/constants/layout';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { FieldShell } from './FieldShell';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DateFieldProps {
  label: string;
  /** Empty until a day is picked. */
  value: Day;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
  error?: string;
  hint?: string;
  /** Opens the picker as soon as the field appears. */
  autoOpen?: boolean;
}

// The picker works in the phone's own zone. Noon is the same day there on every day of the year.
const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`);
const dayOf = (date: Date): Day =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);

export function DateField({
  label,
  value,
  onChange,
  min,
  max,
  error,
  hint,
  autoOpen = false,
}: DateFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [open, setOpen] = useState(autoOpen);
  const shown = value ? formatDay(value) : 'Pick a date';
  const first = min && value < min ? min : value;

  return (
    <FieldShell label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[styles.field, !!error && styles.invalid]}
      >
        <Text tone={value ? 'text' : 'secondary'} style={styles.day}>
          {shown}
        </Text>
        <CalendarDays size={size.icon} color={colors.secondary} />
      </Touchable>
      <DatePicker
        modal
        mode="date"
        open={open}
        title={label}
        theme={scheme}
        date={first ? noonOf(first) : new Date()}
        minimumDate={min ? noonOf(min) : undefined}
        maximumDate={max ? noonOf(max) : undefined}
        onCancel={() => setOpen(false)}
        onConfirm={(date) => {
          setOpen(false);
          onChange(dayOf(date));
        }}
      />
    </FieldShell>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.red },
  day: { flex: 1 },
}));
