// Flat landscapes that stand for the demo account's photos, as lists of SVG elements.
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 300;

function drawSky(topColor: string, horizonColor: string): string {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset=".7" stop-color="${horizonColor}"/></linearGradient><rect width="400" height="300" fill="url(#sky)"/>`;
}

function drawShape(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

function drawSun(x: number, y: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="36" fill="${color}" opacity=".25"/><circle cx="${x}" cy="${y}" r="23" fill="${color}"/>`;
}

function drawCloud(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})" fill="#fff" opacity=".65"><rect width="74" height="14" rx="7"/><rect x="24" y="-11" width="36" height="20" rx="9"/></g>`;
}

function drawHill(y: number, amplitude: number, color: string): string {
  return drawShape(`M0 ${y}Q100 ${y - amplitude} 200 ${y}T400 ${y}V300H0Z`, color);
}

function drawTrees(x: number, y: number, color: string): string[] {
  return [0.75, 1.1, 0.65].map(
    (scale, index) =>
      `<path transform="translate(${x + index * 23} ${y}) scale(${scale})" fill="${color}" d="M0-58C16-34 17-10 2-8V4H-2V-8C-17-10-16-34 0-58Z"/>`,
  );
}

function drawStars(): string[] {
  return Array.from(
    { length: 26 },
    (_, index) =>
      `<circle cx="${(index * 149) % 400}" cy="${(index ** 2 * 37) % 150}" r="1.2" fill="#fff" opacity=".8"/>`,
  );
}

function drawHouses(y: number, startX: number, colors: string[]): string[] {
  return colors.map(
    (color, index) =>
      `<g transform="translate(${startX + index * 62} ${y - ((index * 17) % 40)})"><rect width="60" height="160" fill="${color}"/><path d="M-4 0L30-22L64 0Z" fill="#B5533A"/><path d="M12 16h11v17H12ZM37 16h11v17H37ZM12 48h11v17H12ZM37 48h11v17H37Z" fill="#47586B"/></g>`,
  );
}

export const PHOTO_SCENES = {
  sunset: [
    drawSky('#F2B79F', '#FCE6C4'),
    drawCloud(80, 56),
    drawSun(262, 168, '#FFF4CF'),
    drawHill(182, 34, '#D5AAA3'),
    drawHill(212, -26, '#A99A9C'),
    drawHill(246, 22, '#6F927F'),
    ...drawTrees(310, 256, '#35664F'),
  ],
  night: [
    drawSky('#0F1D36', '#24485C'),
    ...drawStars(),
    drawSun(230, 150, '#F4EDCF'),
    drawHill(186, -30, '#1D4048'),
    drawHill(236, 26, '#14302F'),
    ...drawTrees(300, 250, '#0A1C19'),
  ],
  coast: [
    drawSky('#9FD0E6', '#EAF5F0'),
    drawSun(86, 70, '#FFF6D8'),
    drawCloud(220, 62),
    drawShape('M0 168H400V300H0Z', '#5BA5B8'),
    drawHill(222, 12, '#86C4CB'),
    drawShape('M400 112Q330 104 300 150L262 204H400Z', '#B98D68'),
    drawShape('M130 186V136L162 186ZM125 186V150L106 186ZM102 190H166L156 200H112Z', '#FFFDF6'),
    drawHill(262, -20, '#F0DDB4'),
  ],
  mountains: [
    drawSky('#B9D3EA', '#F6EBDD'),
    drawCloud(286, 58),
    drawShape('M-20 230L120 66L214 180L284 108L420 240Z', '#8395B2'),
    drawShape('M120 66L154 107L132 100L118 116L104 100L84 108Z', '#FBFCFD'),
    drawHill(216, 24, '#7FA694'),
    drawHill(258, -22, '#4F836C'),
    ...drawTrees(44, 272, '#28543F'),
  ],
  city: [
    drawSky('#A9D2E8', '#FBEBD2'),
    drawSun(330, 62, '#FFF4CF'),
    drawCloud(52, 52),
    ...drawHouses(160, -14, [
      '#F6E3C1',
      '#EEC0A8',
      '#FFFAF0',
      '#C9DCE0',
      '#F3D283',
      '#FFFAF0',
      '#E9B7B0',
    ]),
    ...drawHouses(252, -32, [
      '#F3D283',
      '#FFFAF0',
      '#A9C7D8',
      '#F0B79B',
      '#FBF0DA',
      '#BFD6BE',
      '#F6E3C1',
    ]),
  ],
  forest: [
    drawSky('#C4E2E6', '#F8F0D6'),
    drawSun(120, 132, '#FFE9AE'),
    drawCloud(236, 58),
    drawHill(166, -26, '#B5D3BF'),
    ...drawTrees(250, 168, '#7FAF97'),
    drawHill(208, 28, '#8DBBA2'),
    ...drawTrees(46, 208, '#4C8A6E'),
    drawHill(256, -18, '#5E987C'),
    ...drawTrees(290, 268, '#2C6C54'),
  ],
} satisfies Record<string, string[]>;

export type PhotoScene = keyof typeof PHOTO_SCENES;
