import { Image } from 'expo-image';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { radius, space } from '@/constants/layout';
import { revealColors } from '@/constants/reveal';
import type { PickedPhoto } from '@/hooks/usePhotoChoice';
import { cropOf, reframe, type Framing } from '@/lib/photos/framing';
import { PICTURE_RATIO } from '../GoalPicture';

/** Everything that dragging and pinching can do, for those who cannot. */
const NUDGES = [
  { label: 'Zoom out', icon: ZoomOut, move: { scale: 0.8 } },
  { label: 'Show more on the left', icon: ArrowLeft, move: { right: -0.2 } },
  { label: 'Show more above', icon: ArrowUp, move: { down: -0.2 } },
  { label: 'Show more below', icon: ArrowDown, move: { down: 0.2 } },
  { label: 'Show more on the right', icon: ArrowRight, move: { right: 0.2 } },
  { label: 'Zoom in', icon: ZoomIn, move: { scale: 1.25 } },
];

type Props = { photo: PickedPhoto; onDone: (framing: Framing) => void; onClose: () => void };

export function PhotoFramer({ photo, onDone, onClose }: Props): ReactElement {
  const [framing, setFraming] = useState(photo.framing);
  const [width, setWidth] = useState(1);
  const move = (by: Parameters<typeof reframe>[2]): void =>
    setFraming((last) => reframe(photo.size, last, by));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onChange(({ changeX, changeY }) =>
      move({ right: -changeX / width, down: (-changeY * PICTURE_RATIO) / width }),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => move({ scale: scaleChange }));

  const crop = cropOf(photo.size, framing);
  const scale = width / crop.width;
  const placed = {
    width: photo.size.width * scale,
    height: photo.size.height * scale,
    left: -crop.originX * scale,
    top: -crop.originY * scale,
  };

  return (
    <Sheet
      visible
      title="Frame your photo"
      onClose={onClose}
      footer={<Button label="Use this" onPress={() => onDone(framing)} />}
    >
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
        <View
          collapsable={false}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.frame}
        >
          <View style={[styles.photo, placed]}>
            <Image
              source={photo.uri}
              accessibilityLabel="Your photo in its frame"
              style={styles.fill}
            />
          </View>
        </View>
      </GestureDetector>
      <Text variant="small" tone="secondary" center>
        Drag to move it. Pinch to zoom.
      </Text>
      <View style={styles.nudges}>
        {NUDGES.map(({ label, icon, move: by }) => (
          <IconButton key={label} icon={icon} label={label} onPress={() => move(by)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: PICTURE_RATIO,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: revealColors.paper,
  },
  photo: { position: 'absolute', pointerEvents: 'none' },
  fill: { flex: 1 },
  nudges: { flexDirection: 'row', justifyContent: 'space-between', paddingBottom: space.xs },
});
