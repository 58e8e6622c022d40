import { CODE_LENGTH, tidyCode } from '@ksg/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CodeField as Cells } from 'react-native-confirmation-code-field';
import { radius, size, space } from '@/constants/layout';
import { textStyles } from '@/constants/typography';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { FieldShell } from './FieldShell';
import { Text } from './Text';

type Props = {
  label: string;
  value: string;
  onChange: (code: string) => void;
  /** Called when the last character is typed or pasted. */
  onFilled?: (code: string) => void;
  error?: string;
  hint?: string;
  /** For a code of digits only, like the one that comes by e-mail. */
  digits?: boolean;
  autoFocus?: boolean;
};

/** Room for a pasted code with spaces, a dash or a few words around it. */
const LONGEST_PASTE = 200;

export function CodeField({
  label,
  value,
  onChange,
  onFilled,
  error,
  hint,
  digits = false,
  autoFocus,
}: Props): ReactElement {
  const { scheme } = useTheme();
  const styles = useStyles();

  function read(typed: string): void {
    // A whole shared message may be pasted. Its code is the one word in capitals and digits.
    const inSentence = /\s/.test(typed) ? /\b[A-Z0-9]{6}\b/.exec(typed)?.[0] : undefined;
    const tidy = inSentence ?? tidyCode(typed);
    const code = tidy.replace(digits ? /\D/g : /[^A-Z0-9]/g, '').slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onFilled?.(code);
  }

  return (
    <FieldShell label={label} error={error} hint={hint}>
      <Cells
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        value={value}
        onChangeText={read}
        onSubmitEditing={() => onFilled?.(value)}
        cellCount={CODE_LENGTH}
        maxLength={LONGEST_PASTE}
        autoFocus={autoFocus}
        autoComplete={digits ? 'one-time-code' : 'off'}
        inputMode={digits ? 'numeric' : 'text'}
        keyboardAppearance={scheme}
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, !!error && styles.invalid, isFocused && styles.focused]}
          >
            <Text variant="headline">{symbol}</Text>
          </View>
        )}
      />
    </FieldShell>
  );
}

const useStyles = themedStyles((colors) => ({
  cells: { gap: space.sm },
  // Safari zooms in on smaller text, even when it cannot be seen.
  input: { fontSize: textStyles.body.fontSize, color: colors.input },
  cell: {
    flex: 1,
    minHeight: size.key,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.green },
  invalid: { borderColor: colors.red },
}));
