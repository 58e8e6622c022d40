import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { Row } from './Row';
import { Sheet } from './Sheet';

export type MenuAction = { label: string; icon: LucideIcon; onPress: () => void; danger?: boolean };

type Props = { visible: boolean; title: string; actions: MenuAction[]; onClose: () => void };

/** Keep it mounted while closed: on iOS the chosen action runs once the sheet has gone. */
export function ActionMenu({ visible, title, actions, onClose }: Props): ReactElement {
  const chosen = useRef<MenuAction | null>(null);

  function runChosen(): void {
    const action = chosen.current;
    chosen.current = null;
    action?.onPress();
  }

  function choose(action: MenuAction): void {
    chosen.current = action;
    onClose();
    // iOS refuses to open a dialog or a picker while a sheet is leaving.
    if (Platform.OS !== 'ios') runChosen();
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onGone={runChosen}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.danger ? 'red' : undefined}
            chevron={false}
            onPress={() => choose(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { marginHorizontal: -space.md } });
