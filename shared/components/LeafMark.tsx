import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LEAF_MARK } from '@/shared/constants/leafMark';

export function LeafMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={LEAF_MARK.backgroundColor} />
      <Circle {...LEAF_MARK.sun} />
      <Path {...LEAF_MARK.leaf} />
      <Path {...LEAF_MARK.vein} />
      <Path {...LEAF_MARK.stem} />
    </Svg>
  );
}
