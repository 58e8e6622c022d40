import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { type Art, flatten } from './shapes';

interface DrawingProps {
  art: Art;
  width: number;
  height?: number;
  viewBox?: string;
}

/** Paints artwork. It is decoration: the control or text around it carries the label. */
export const Drawing = memo(function Drawing({
  art,
  width,
  height = width,
  viewBox = '0 0 64 64',
}: DrawingProps): ReactElement {
  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      <Svg width={width} height={height} viewBox={viewBox}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {flatten(art).map((shape, index) => (
            <Path key={index} {...shape} />
          ))}
        </G>
      </Svg>
    </View>
  );
});
