import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { ToastHost } from './ToastHost';

type Props = {
  visible: boolean;
  label: string;
  onClose: () => void;
  /** iOS: the overlay has left the screen, so another may open. */
  onGone?: () => void;
  children: ReactNode;
};

/** What sheets and dialogs share: a scrim above everything, clear of the keyboard. */
export function Overlay({ visible, label, onClose, onGone, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      visible={visible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {children}
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, styles.behind]}
          />
        </KeyboardAvoidingView>
        <ToastHost top={space.sm} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  behind: { zIndex: -1 },
}));
