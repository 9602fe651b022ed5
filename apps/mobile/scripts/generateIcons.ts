// Draws the app icons and splash images that app.json names: the mascot on a Tianzige.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { getSpritePath, MASCOT_SPRITES, SPRITE_SIZE } from '../src/components/mascot/sprites';
import { DARK_PALETTE, LIGHT_PALETTE, MASCOT_PALETTE, type Palette } from '../src/theme/palettes';
import { APP_DIRECTORY } from './paths';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'assets/icons');
const IMAGE_SIZE = 1024;

// Shapes are measured in sprite cells from the image centre. Each scale is a whole number of pixels per cell.
const ICON_SCALE = 26;
/** Keeps the mascot inside the safe zone of an adaptive icon, a circle of 66/108 of the image size. */
const ADAPTIVE_SCALE = 18;
const SPLASH_SCALE = 32;

/** The iOS icon mask has about this corner radius, as a fraction of the image size. */
const IOS_MASK_RADIUS_RATIO = 0.225;
const ICON_FRAME_INSET = 2.5;
const FRAME_WIDTH = 1;

/** Android reads the alpha channel of a themed icon, so only the outline, pupils, scarf and leaf are opaque. */
const MONOCHROME_PALETTE = Object.fromEntries([...'#krl'].map((symbol) => [symbol, 'black']));

function drawMascot(colorsBySymbol: Record<string, string>): string {
  const paths = Object.entries(colorsBySymbol).map(
    ([symbol, color]) => `<path d="${getSpritePath(MASCOT_SPRITES.idle, symbol)}" fill="${color}"/>`,
  );
  const offset = -SPRITE_SIZE / 2;
  return `<g transform="translate(${offset} ${offset})" shape-rendering="crispEdges">${paths.join('')}</g>`;
}

function drawSquare(size: number, attributes: string): string {
  return `<rect x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" ${attributes}/>`;
}

/** Each line runs from an edge to the centre, so that the dashes are symmetric. */
function drawCenterLines(size: number, colors: Palette): string {
  const edge = size / 2;
  const pathData = `M${-edge} 0H0M${edge} 0H0M0 ${-edge}V0M0 ${edge}V0`;
  return `<path d="${pathData}" stroke="${colors.gridLine}" stroke-width="${FRAME_WIDTH / 2}" stroke-dasharray="2 1"/>`;
}

function drawTianzige(size: number, cornerRadius: number, colors: Palette): string {
  const attributes = `rx="${cornerRadius}" fill="${colors.card}" stroke="${colors.gridLine}" stroke-width="${FRAME_WIDTH}"`;
  return drawSquare(size, attributes) + drawCenterLines(size, colors);
}

/** The frame extends to the image edge, and its inner corners are concentric with the iOS mask. */
function drawIcon(): string {
  const size = IMAGE_SIZE / ICON_SCALE;
  return (
    drawSquare(size, `fill="${LIGHT_PALETTE.gridLine}"`) +
    drawTianzige(size - 2 * ICON_FRAME_INSET, size * IOS_MASK_RADIUS_RATIO - ICON_FRAME_INSET, LIGHT_PALETTE) +
    drawMascot(MASCOT_PALETTE)
  );
}

/** Has no frame, since each launcher applies its own mask. */
function drawAdaptiveBackground(): string {
  const size = IMAGE_SIZE / ADAPTIVE_SCALE;
  return drawSquare(size, `fill="${LIGHT_PALETTE.primaryContainer}"`) + drawCenterLines(size, LIGHT_PALETTE);
}

function drawSplash(colors: Palette): string {
  return drawTianzige(IMAGE_SIZE / SPLASH_SCALE - FRAME_WIDTH, FRAME_WIDTH, colors) + drawMascot(MASCOT_PALETTE);
}

function writeImage(fileName: string, scale: number, shapes: string): void {
  const center = IMAGE_SIZE / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
    <g transform="translate(${center} ${center}) scale(${scale})">${shapes}</g>
  </svg>`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), new Resvg(svg).render().asPng());
}

writeImage('icon.png', ICON_SCALE, drawIcon());
writeImage('adaptiveBackground.png', ADAPTIVE_SCALE, drawAdaptiveBackground());
writeImage('adaptiveForeground.png', ADAPTIVE_SCALE, drawMascot(MASCOT_PALETTE));
writeImage('adaptiveMonochrome.png', ADAPTIVE_SCALE, drawMascot(MONOCHROME_PALETTE));
writeImage('splashLight.png', SPLASH_SCALE, drawSplash(LIGHT_PALETTE));
writeImage('splashDark.png', SPLASH_SCALE, drawSplash(DARK_PALETTE));
