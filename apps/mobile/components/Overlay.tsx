import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { ToastHost } from './ToastHost';

const CoverParent = createContext<(covered: boolean) => void>(() => {});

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
  const [covered, setCovered] = useState(false);
  const coverParent = useContext(CoverParent);

  useEffect(() => {
    if (!visible) return;
    coverParent(true);
    return () => coverParent(false);
  }, [visible, coverParent]);

  return (
    <Modal
      visible={visible}
      aria-label={label}
      // A phone hides a covered overlay from screen readers by itself; a browser does not.
      aria-hidden={covered && Platform.OS === 'web'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <CoverParent value={setCovered}>{children}</CoverParent>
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
