/** Offsets in the table directory of a TrueType file, and in one of its records. */
const DIRECTORY_OFFSET = 12;
const RECORD_CHECKSUM_OFFSET = 4;
const RECORD_TABLE_OFFSET = 8;
const HEAD_CHECKSUM_ADJUSTMENT_OFFSET = 8;

/** 16-bit values of the OS/2 table. Each is the low half of a 32-bit word, so it adds to a checksum unshifted. */
const COVERAGE_FIELDS: readonly { offset: number; value: number }[] = [
  // Bits 48–63 of ulUnicodeRange: CJK Symbols and Punctuation, Non-Plane 0, CJK Unified Ideographs and CJK Strokes.
  { offset: 46, value: 0x2a01 },
  // usLastCharIndex, which is 0xFFFF in a font with characters outside the BMP.
  { offset: 66, value: 0xffff },
];

function addToUint32(font: Buffer, offset: number, addend: number): void {
  font.writeUInt32BE((font.readUInt32BE(offset) + addend) >>> 0, offset);
}

/**
 * Corrects in place the coverage that `font` declares. fonteditor-core overwrites ulUnicodeRange2 with the Private Use
 * Area, and truncates the last code point to 16 bits.
 */
export function correctOs2Coverage(font: Buffer): void {
  const os2Record = font.indexOf('OS/2', DIRECTORY_OFFSET);
  const os2Offset = font.readUInt32BE(os2Record + RECORD_TABLE_OFFSET);
  const headOffset = font.readUInt32BE(font.indexOf('head', DIRECTORY_OFFSET) + RECORD_TABLE_OFFSET);
  for (const { offset, value } of COVERAGE_FIELDS) {
    const difference = value - font.readUInt16BE(os2Offset + offset);
    font.writeUInt16BE(value, os2Offset + offset);
    addToUint32(font, os2Record + RECORD_CHECKSUM_OFFSET, difference);
    // The file's checksum includes both the field and the table's checksum.
    addToUint32(font, headOffset + HEAD_CHECKSUM_ADJUSTMENT_OFFSET, -2 * difference);
  }
}
