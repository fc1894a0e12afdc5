import type { ColorName } from '@/shared/constants/colors';

interface MoodColors {
  color: ColorName;
  backgroundColor: ColorName;
}

const MOOD_LABELS = ['Rough', 'Low', 'Okay', 'Good', 'Great'];
const MOOD_COLORS: MoodColors[] = [
  { color: 'danger', backgroundColor: 'dangerBackground' },
  { color: 'warning', backgroundColor: 'warningBackground' },
  { color: 'textSecondary', backgroundColor: 'surfaceMuted' },
  { color: 'accent', backgroundColor: 'accentBackground' },
  { color: 'onPrimary', backgroundColor: 'primary' },
];

export const MOODS = [1, 2, 3, 4, 5];
export const NEUTRAL_MOOD = 3;

export function getMoodLabel(mood: number): string {
  return MOOD_LABELS[mood - 1] ?? '';
}

export function getMoodColors(mood: number): MoodColors | undefined {
  return MOOD_COLORS[mood - 1];
}

/** Returns text such as "A good day". */
export function describeMood(mood: number): string {
  return `${mood === NEUTRAL_MOOD ? 'An' : 'A'} ${getMoodLabel(mood).toLowerCase()} day`;
}
