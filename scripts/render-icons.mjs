// Renders every icon in assets/ from the definitions in assets/logo.svg.
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const logo = readFileSync('assets/logo.svg', 'utf8');
const [definitions] = /<defs>.*<\/defs>/s.exec(logo);
const [, flameColor] = /href="#mark" color="(.+?)"/.exec(logo);

const BACKGROUND = '<use href="#background"/>';
/** Android masks an adaptive icon to a circle of 61% of its canvas. */
const ADAPTIVE_SCALE = 0.7;

const createMark = (scale, color = flameColor) =>
  `<use href="#mark" color="${color}" transform="translate(512 512) scale(${scale}) translate(-512 -512)"/>`;

const ICONS = {
  icon: { size: 1024, content: BACKGROUND + createMark(1) },
  favicon: { size: 48, content: BACKGROUND + createMark(1.2) },
  'adaptive-background': { size: 432, content: BACKGROUND },
  'adaptive-foreground': { size: 1024, content: createMark(ADAPTIVE_SCALE) },
  'adaptive-monochrome': { size: 1024, content: createMark(ADAPTIVE_SCALE, '#FFFFFF') },
  'notification-icon': { size: 96, content: createMark(1.3, '#FFFFFF') },
  'splash-icon': { size: 1024, content: createMark(1) },
};

for (const [name, { size, content }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${definitions}${content}</svg>`;
  writeFileSync(
    `assets/${name}.png`,
    new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render().asPng(),
  );
}
