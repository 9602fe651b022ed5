import { createFont } from 'fonteditor-core';
import { describe, expect, it } from 'vitest';

import { buildFont } from './buildFont';

const characters = new Set('水 A“”ǎ田𬌗');
const bytes = await buildFont(characters);
const font = createFont(bytes, { type: 'ttf' }).get();

function getGlyph(character: string) {
  return font.glyf[font.cmap[character.codePointAt(0)]];
}

describe('buildFont', { timeout: 30_000 }, () => {
  it('maps exactly the requested characters, including those outside the BMP', () => {
    const mapped = Object.keys(font.cmap).map((codePoint) => String.fromCodePoint(Number(codePoint)));
    expect(new Set(mapped)).toEqual(characters);
  });

  it('keeps the outlines of a composite glyph', () => {
    expect(getGlyph('ǎ').contours.length).toBeGreaterThanOrEqual(2);
  });

  it('makes quotation marks one em wide, next to the quoted text', () => {
    expect([getGlyph('“').advanceWidth, getGlyph('”').advanceWidth]).toEqual([1000, 1000]);
    expect(getGlyph('“').xMin).toBeGreaterThan(500);
    expect(getGlyph('”').xMax).toBeLessThan(500);
  });

  it('centres a Han glyph in the line box', () => {
    const { yMin, yMax } = getGlyph('水');
    expect(Math.abs(font.hhea.ascent - yMax - (yMin - font.hhea.descent))).toBeLessThan(20);
  });

  it('does not use the Reserved Font Name', () => {
    const { fontFamily, fullName, postScriptName, uniqueSubFamily } = font.name;
    expect([fontFamily, fullName, postScriptName, uniqueSubFamily].join()).not.toContain('LXGW');
  });

  it('keeps the copyright and licence notices', () => {
    expect(font.name.copyright).toContain('The Klee Project Authors');
    expect(font.name.licence).toContain('SIL Open Font License');
  });

  it('declares characters outside the BMP in the OS/2 table', () => {
    expect(font['OS/2'].usLastCharIndex).toBe(0xffff);
  });

  it('has the file checksum that TrueType requires', () => {
    let checksum = 0;
    for (let offset = 0; offset < bytes.length; offset += 4) checksum = (checksum + bytes.readUInt32BE(offset)) >>> 0;
    expect(checksum).toBe(0xb1b0afba);
  });

  it('writes the same bytes for any order of the characters', async () => {
    expect((await buildFont(new Set([...characters].reverse()))).equals(bytes)).toBe(true);
  });

  it('rejects a character that the source font lacks', async () => {
    await expect(buildFont(new Set('水🐸'))).rejects.toThrow('no glyph for "🐸"');
  });
});
