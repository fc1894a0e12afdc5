import type { ProjectColor } from '@/shared/api/generated';

interface ProjectShades {
  label: string;
  /** The front pocket, from its top to its bottom. White text has a contrast of 4.5 on both. */
  pocket: [string, string];
  /** The back cover and its tab. */
  cover: string;
}

export const PROJECT_COLORS: ProjectColor[] = [
  'clay',
  'pine',
  'indigo',
  'plum',
  'ochre',
  'teal',
  'rose',
  'slate',
];

export const PROJECT_SHADES: Record<ProjectColor, ProjectShades> = {
  clay: { label: 'Clay', pocket: ['#B5533A', '#9C4630'], cover: '#8C3F2B' },
  pine: { label: 'Pine', pocket: ['#37785F', '#275F4A'], cover: '#21523F' },
  indigo: { label: 'Indigo', pocket: ['#5363BC', '#404F9F'], cover: '#38458C' },
  plum: { label: 'Plum', pocket: ['#8F60A3', '#774D88'], cover: '#6A4479' },
  ochre: { label: 'Ochre', pocket: ['#9A6A14', '#825910'], cover: '#714D0E' },
  teal: { label: 'Teal', pocket: ['#1F7C88', '#1A6772'], cover: '#165962' },
  rose: { label: 'Rose', pocket: ['#B84C70', '#9E3F5F'], cover: '#8A3753' },
  slate: { label: 'Slate', pocket: ['#5F7080', '#4E5D6B'], cover: '#43505C' },
};

/** The empty part of the progress bar on a pocket. */
export const POCKET_TRACK_COLOR = 'rgba(255, 255, 255, 0.3)';
export const POCKET_SHADOW = '0 -3px 8px rgba(10, 15, 13, 0.16)';
