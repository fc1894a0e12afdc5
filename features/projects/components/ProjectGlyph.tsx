import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import type { ProjectColor } from '@/shared/api/generated';
import { Colors } from '@/shared/constants/colors';
import { PROJECT_SHADES } from '@/shared/constants/projectColors';

/** A project's layered folder, as a small picture. */
export function ProjectGlyph({ color, size }: { color: ProjectColor; size: number }): ReactElement {
  const { cover, pocket } = PROJECT_SHADES[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 -2 60 60">
      <Path fill={cover} d="M0 8Q0 0 8 0H22Q26 0 28 3L30 6H52Q60 6 60 14V40H0Z" />
      <Rect x={6} y={13} width={48} height={24} rx={5} fill={Colors.light.surface} />
      <Rect y={22} width={60} height={34} rx={8} fill={pocket[0]} />
    </Svg>
  );
}
