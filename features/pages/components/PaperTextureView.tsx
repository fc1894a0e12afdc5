import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import type { PaperTexture } from '@/shared/constants/richTextStyles';

/** Repeats `texture` over its parent. */
export function PaperTextureView({
  texture,
  scale = 1,
}: {
  texture: PaperTexture;
  scale?: number;
}): ReactElement {
  const patternId = useId();
  const tileSize = Math.round(texture.tileSize * scale);
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} patternUnits="userSpaceOnUse" width={tileSize} height={tileSize}>
          <G transform={`scale(${scale})`}>
            {texture.layers.map(({ path, color, strokeWidth }) => (
              <Path
                key={path}
                d={path}
                fill="none"
                stroke={color}
                strokeWidth={strokeWidth}
                strokeLinecap="round"
              />
            ))}
          </G>
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
