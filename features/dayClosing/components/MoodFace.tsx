import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorName } from '@/shared/constants/colors';
import { useTheme } from '@/shared/hooks/useTheme';

const EYES_PATH = 'M18 17.5V20.5M30 17.5V20.5';

/** From mood 1 to mood 5. */
const MOUTH_PATHS = [
  'M16 34Q24 23 32 34',
  'M16.5 32.5Q24 27 31.5 32.5',
  'M16.5 31H31.5',
  'M16.5 29.5Q24 35.5 31.5 29.5',
  'M15.5 27.5H32.5A8.5 8 0 0 1 15.5 27.5Z',
];

interface MoodFaceProps {
  mood: number;
  size: number;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function MoodFace({
  mood,
  size,
  color = 'onPrimary',
  backgroundColor = 'primary',
}: MoodFaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={colors[backgroundColor]} />
      <Path
        d={EYES_PATH + MOUTH_PATHS[mood - 1]}
        fill="none"
        stroke={colors[color]}
        // At least 1.5 points wide, however small the face.
        strokeWidth={Math.max(2.2, 72 / size)}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
