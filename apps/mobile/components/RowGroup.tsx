import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { Card } from './Card';
import { Text } from './Text';

type Props = { title?: string; note?: string; children: ReactNode };

export function RowGroup({ title, note, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!!title && (
        <Text heading variant="overline">
          {title}
        </Text>
      )}
      <Card padding="none">
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </Card>
      {!!note && (
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
}));
