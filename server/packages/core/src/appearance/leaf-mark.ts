/** The app's mark on a 100-unit square: a leaf in front of a rising sun. The icon files are drawn from it. */
export const LEAF_MARK = {
  backgroundColor: '#2C6C54',
  sun: { cx: 39, cy: 39, r: 15, fill: '#F6C866' },
  leaf: {
    d: 'M76 26C50 26 32 38 32 57C32 62 33.5 66 36 69C40 72.5 45 74 50 74C68 74 76 52 76 26Z',
    fill: '#F4F8F2',
  },
  vein: {
    d: 'M36 69C43 58 52 48 64 39',
    stroke: '#2C6C54',
    strokeWidth: 2.6,
    strokeLinecap: 'round',
    fill: 'none',
  },
  stem: {
    d: 'M29 80C31 76 33 73 35.5 69.6',
    stroke: '#F4F8F2',
    strokeWidth: 3.2,
    strokeLinecap: 'round',
    fill: 'none',
  },
} as const;
