// Renders the app's icons, splash image and Android widget previews from the leaf mark and the theme.
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';
import { Colors } from '@/shared/constants/colors';
import { LEAF_MARK } from '@/shared/constants/leafMark';

interface SharpImage {
  removeAlpha(): SharpImage;
  toFile(path: string): Promise<unknown>;
}

// The server already depends on sharp, so the app does not install a second copy.
const sharp: (svg: Buffer) => SharpImage = createRequire(resolve('server/package.json'))('sharp');

const colors = Colors.light;
const { sun, leaf, vein, stem, backgroundColor } = LEAF_MARK;

function createElement(name: string, attributes: object, children = ''): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => `${key.replace(/^stroke(\w+)/, 'stroke-$1').toLowerCase()}="${value}"`)
    .join(' ');
  return `<${name} ${attributeText}>${children}</${name}>`;
}

/** Scales `shapes` around the centre of the mark's 100-unit square. */
function scaleShapes(shapes: string, scale: number): string {
  return createElement(
    'g',
    { transform: `translate(50 50) scale(${scale}) translate(-50 -52)` },
    shapes,
  );
}

const COLOR_MARK =
  createElement('circle', sun) +
  [leaf, vein, stem].map((path) => createElement('path', path)).join('');

/** One colour, as themed icons and the status bar need. Gaps separate the sun, the leaf and its vein. */
const SILHOUETTE_MARK =
  createElement(
    'mask',
    { id: 'mark' },
    createElement('circle', { ...sun, fill: 'white' }) +
      createElement('path', { ...leaf, fill: 'black', stroke: 'black', strokeWidth: 6 }) +
      createElement('path', { ...leaf, fill: 'white' }) +
      createElement('path', { ...vein, stroke: 'black' }) +
      createElement('path', { ...stem, stroke: 'white' }),
  ) + createElement('rect', { width: 100, height: 100, fill: 'white', mask: 'url(#mark)' });

function drawTile(fill: string, rx = 0, width = 100): string {
  return createElement('rect', { width, height: 100, rx, fill });
}

function drawBar(x: number, y: number, width: number, fill: string): string {
  return createElement('rect', { x, y, width, height: 5, rx: 2.5, fill });
}

function drawTodayPreview(): string {
  const rows = [colors.info, colors.warning, colors.accent].map((stroke, index) => {
    const y = 46 + index * 18;
    return (
      createElement('circle', { cx: 16, cy: y, r: 4, fill: 'none', stroke, strokeWidth: 1.4 }) +
      drawBar(27, y - 2.5, 110 - index * 22, colors.border) +
      drawBar(166, y - 2.5, 22, colors.border)
    );
  });
  const header = drawBar(12, 13, 26, colors.accent) + drawBar(12, 23, 44, colors.textPrimary);
  return drawTile(colors.surface, 12, 200) + header + rows.join('');
}

function drawCalendarPreview(): string {
  const markColors: Record<number, string> = {
    5: colors.info,
    10: colors.accent,
    15: colors.warning,
    19: colors.info,
    23: colors.eventAccent,
  };
  const days = Array.from({ length: 31 }, (_, index) =>
    createElement('circle', {
      cx: 14 + (index % 7) * 12,
      cy: 32 + Math.floor(index / 7) * 13.5,
      r: 3.2,
      fill: markColors[index] ?? colors.border,
    }),
  );
  return drawTile(colors.surface, 10) + drawBar(11, 12, 40, colors.accent) + days.join('');
}

const PLUS_SIGN = createElement('path', { ...stem, d: 'M50 32V68M32 50H68', strokeWidth: 6 });

const IMAGES: {
  path: string;
  shapes: string;
  height: number;
  aspectRatio?: number;
  isOpaque?: boolean;
}[] = [
  // The App Store rejects an icon with an alpha channel.
  {
    path: 'assets/app/icon.png',
    shapes: drawTile(backgroundColor) + scaleShapes(COLOR_MARK, 1.12),
    height: 1024,
    isOpaque: true,
  },
  { path: 'assets/app/icon-dark.png', shapes: scaleShapes(COLOR_MARK, 1.12), height: 1024 },
  // A launcher may crop an adaptive icon to a circle of 61% of its width.
  { path: 'assets/app/adaptive-icon.png', shapes: scaleShapes(COLOR_MARK, 0.72), height: 1024 },
  {
    path: 'assets/app/monochrome-icon.png',
    shapes: scaleShapes(SILHOUETTE_MARK, 0.72),
    height: 1024,
  },
  {
    path: 'assets/app/splash.png',
    shapes: drawTile(backgroundColor, 26) + COLOR_MARK,
    height: 512,
  },
  { path: 'assets/app/today-widget.png', shapes: drawTodayPreview(), height: 300, aspectRatio: 2 },
  { path: 'assets/app/calendar-widget.png', shapes: drawCalendarPreview(), height: 500 },
  {
    path: 'assets/app/quick-add-widget.png',
    shapes: drawTile(colors.primary, 26) + PLUS_SIGN,
    height: 160,
  },
  {
    path: 'modules/alarm-clock/android/src/main/res/drawable-xxxhdpi/dayleaf_notification.png',
    shapes: scaleShapes(SILHOUETTE_MARK, 1.55),
    height: 96,
  },
];

async function writeImages(): Promise<void> {
  for (const { path, shapes, height, aspectRatio = 1, isOpaque } of IMAGES) {
    const size = `width="${height * aspectRatio}" height="${height}" viewBox="0 0 ${100 * aspectRatio} 100"`;
    const image = sharp(
      Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`),
    );
    mkdirSync(dirname(path), { recursive: true });
    await (isOpaque ? image.removeAlpha() : image).toFile(path);
  }
}

void writeImages();
