import { REVEAL_STEPS } from '@ksg/core';
import { Image } from 'expo-image';
import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { motion } from '@/constants/motion';
import { reveal, revealColors } from '@/constants/reveal';
import { paintInWorker } from '@/lib/reveal/revealPainter.web';
import type { RevealCanvasProps } from './RevealCanvas';

/** Skia paints each still in a worker. A CSS copy shows until it has, and plays the sweep. */
export function RevealCanvas(props: RevealCanvasProps): ReactElement {
  const { source, width, height, step, sweeping } = props;
  const canvas = useRef<HTMLCanvasElement>(null);
  const [uri, setUri] = useState<string>();
  const [paintedStep, setPaintedStep] = useState<number>();

  useEffect(() => {
    if (!uri || sweeping) return;
    const drop = new AbortController();
    const [across = 0, down = 0] = [width, height].map(PixelRatio.getPixelSizeForLayoutSize);
    const order = { uri, width: across, height: down, clear: step / REVEAL_STEPS };
    void paintInWorker(order, drop.signal).then((still) => {
      if (drop.signal.aborted) return still?.close();
      canvas.current?.getContext('bitmaprenderer')?.transferFromImageBitmap(still);
      setPaintedStep(still ? step : undefined);
    });
    return () => drop.abort();
  }, [uri, width, height, step, sweeping]);

  // A still from before an undo would show too much.
  const usable = paintedStep !== undefined && paintedStep <= step;
  return (
    <>
      <div style={usable ? COVERED : LAYER}>
        <Image
          source={source}
          accessibilityLabel=""
          loading="eager"
          blurRadius={width * reveal.blur}
          onLoad={(loaded) => setUri(loaded.source.url)}
          style={styles.blurred}
        />
        <View style={styles.veil} />
      </div>
      <canvas ref={canvas} data-step={paintedStep} style={usable ? SHOWN : UNSHOWN} />
      {step > 0 && <ClearPart {...props} needed={paintedStep !== step} />}
    </>
  );
}

function ClearPart({
  source,
  width,
  height,
  level,
  needed,
}: RevealCanvasProps & { needed: boolean }): ReactElement {
  const rising = useAnimatedStyle(() => ({ height: (height * level.get()) / REVEAL_STEPS }));
  return (
    <div style={needed ? LAYER : COVERED}>
      <Animated.View style={[styles.clear, rising]}>
        <Image
          source={source}
          accessibilityLabel=""
          loading="eager"
          style={[styles.sharp, { width, height }]}
        />
      </Animated.View>
    </div>
  );
}

const LAYER: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };
const COVERED: CSSProperties = {
  ...LAYER,
  visibility: 'hidden',
  transition: `visibility 0s ${motion.pageMs}ms`,
};
const UNSHOWN: CSSProperties = { ...LAYER, opacity: 0 };
const SHOWN: CSSProperties = { ...LAYER, transition: `opacity ${motion.pageMs}ms` };

const styles = StyleSheet.create({
  // CSS blur fades a picture's edges, so they lie outside the frame.
  blurred: { position: 'absolute', inset: '-8%' },
  veil: { position: 'absolute', inset: 0, backgroundColor: revealColors.veil },
  clear: { position: 'absolute', left: 0, right: 0, bottom: 0, overflow: 'hidden' },
  sharp: { position: 'absolute', bottom: 0 },
});
