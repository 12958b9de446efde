import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOTUS } from '@/constants/lotus';

export function LotusLogo({ width, className }: { width: number; className?: string }): ReactElement {
  return (
    <View aria-hidden className={className}>
      <Svg width={width} height={width / LOTUS.aspectRatio} viewBox={LOTUS.viewBox}>
        {LOTUS.petals.map((petal) => (
          <Path key={petal.transform} d={LOTUS.petalPath} {...petal} />
        ))}
      </Svg>
    </View>
  );
}
