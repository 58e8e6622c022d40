import { REVEAL_STEPS } from '@ksg/core';
import {
  Canvas,
  createPicture,
  Picture,
  Skia,
  useImage,
  type SkImage,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { paintReveal } from '@/lib/reveal/paintReveal';

export interface RevealCanvasProps {
  /** A photo's address, or a bundled illustration. */
  source: string | number;
  width: number;
  height: number;
  /** The clear steps, which move during a sweep. */
  level: SharedValue<number>;
  step: number;
  sweeping: boolean;
}

export function RevealCanvas(props: RevealCanvasProps): ReactElement | null {
  const image = useImage(props.source);
  return image && <Drawing {...props} image={image} />;
}

function Drawing({
  image,
  width,
  height,
  level,
}: RevealCanvasProps & { image: SkImage }): ReactElement {
  const picture = useDerivedValue(() => {
    const frame = { width, height, clear: level.get() / REVEAL_STEPS };
    return createPicture((canvas) => paintReveal(Skia, canvas, image, frame), { width, height });
  });
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
}
