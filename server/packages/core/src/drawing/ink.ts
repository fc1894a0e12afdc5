/** Whether a drawing is shown on light or on dark paper. */
export type PaperTone = 'light' | 'dark';

export const INK_NAMES = ['graphite', 'green', 'blue', 'red', 'amber', 'violet'] as const;

export type InkName = (typeof INK_NAMES)[number];

/** A stroke stores the name of its ink, so that it stays legible on paper of either tone. */
export const INK_COLORS: Record<InkName, Record<PaperTone, string>> = {
  graphite: { light: '#1F2623', dark: '#ECEFED' },
  green: { light: '#2C6C54', dark: '#6CC3A0' },
  blue: { light: '#2B62C4', dark: '#85AEF5' },
  red: { light: '#B5472F', dark: '#F2867D' },
  amber: { light: '#C27C0A', dark: '#F2C25E' },
  violet: { light: '#6D4BC7', dark: '#B6A0F2' },
};
