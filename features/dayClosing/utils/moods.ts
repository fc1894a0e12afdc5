const MOOD_LABELS = ['Rough', 'Low', 'Okay', 'Good', 'Great'];

export const MOODS = [1, 2, 3, 4, 5];
export const NEUTRAL_MOOD = 3;

export function getMoodLabel(mood: number): string {
  return MOOD_LABELS[mood - 1] ?? '';
}

/** Returns text such as "A good day". */
export function describeMood(mood: number): string {
  return `${mood === NEUTRAL_MOOD ? 'An' : 'A'} ${getMoodLabel(mood).toLowerCase()} day`;
}
