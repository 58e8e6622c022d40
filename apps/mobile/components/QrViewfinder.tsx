import { codeField } from '@ksg/core';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { readQr } from '@/lib/qr/readQr';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { Text } from './Text';

const PAUSE_MS = 250;

/** Searches stills in JavaScript: the camera's own scanner would bring Google's ML Kit along. */
export default function QrViewfinder({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const styles = useStyles();
  const [permission] = useCameraPermissions({ request: true, get: false });
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');
  const [sawOther, setSawOther] = useState(false);
  const found = useEffectEvent(onCode);

  useEffect(() => {
    if (state !== 'ready') return;
    let stopped = false;
    let timer = setTimeout(look);
    async function look(): Promise<void> {
      const text = await camera.current
        ?.takePictureAsync({ quality: 0.5, shutterSound: false })
        .then(({ uri }) => readQr(uri))
        // A still fails now and then, such as while the camera warms up.
        .catch(() => undefined);
      if (stopped) return;
      const { value, error } = codeField.required().validate(text);
      if (!error) return found(value);
      if (text) setSawOther(true);
      timer = setTimeout(look, PAUSE_MS);
    }
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [state]);

  if (!permission) return <LoadingState label="Starting the camera" />;
  if (!permission.granted || state === 'broken') {
    const canOpenSettings = !permission.granted && Platform.OS !== 'web';
    return (
      <EmptyState
        icon={CameraOff}
        tone="amber"
        title="The camera isn’t available"
        message="Allow the camera for this app in settings, or close this and type the code."
        action={canOpenSettings ? { label: 'Open settings', onPress: openSettings } : undefined}
      />
    );
  }
  return (
    <>
      <View style={styles.window}>
        <CameraView
          ref={camera}
          facing="back"
          autofocus="on"
          animateShutter={false}
          onCameraReady={() => setState('ready')}
          onMountError={() => setState('broken')}
          style={styles.camera}
        />
        <View style={styles.frame} />
      </View>
      <Text aria-live="polite" tone={sawOther ? 'amber' : 'secondary'} center>
        {sawOther ? 'That QR code isn’t from this app.' : 'Hold the QR code inside the square.'}
      </Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  window: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  camera: { flex: 1 },
  frame: {
    position: 'absolute',
    inset: space.xxl,
    borderWidth: 3,
    borderColor: colors.green,
    borderRadius: radius.sheet,
  },
}));
