// Each symbol is a key of MASCOT_PALETTE, and a dot is transparent.

export const SPRITE_SIZE = 24;

const OPEN_EYES = [
  '........................',
  '....####........####....',
  '...#gggg#......#gggg#...',
  '..#gwwwwg#....#gwwwwg#..',
  '..#gwwkkg######gkkwwg#..',
  '..#gwwkkggggggggkkwwg#..',
  '..#ggwwggggggggggwwgg#..',
];

const CLOSED_EYES = [
  '........................',
  '....####........####....',
  '...#gggg#......#gggg#...',
  '..#gggggg#....#gggggg#..',
  '..#gggggg######gggggg#..',
  '..#gkkkkggggggggkkkkg#..',
  '..#gggggggggggggggggg#..',
];

const UPWARD_EYES = [
  '........................',
  '....####........####....',
  '...#gggg#......#gggg#...',
  '..#gwkkwg#....#gwkkwg#..',
  '..#gwkkwg######gwkkwg#..',
  '..#gwwwwggggggggwwwwg#..',
  '..#ggwwggggggggggwwgg#..',
];

const SPARKLING_EYES = [
  '.y....................y.',
  'yyy.####........####.yyy',
  '.y.#gggg#......#gggg#.y.',
  '..#ggkkgg#....#ggkkgg#..',
  '..#gkggkg######gkggkg#..',
  '..#gkggkggggggggkggkg#..',
  '..#gggggggggggggggggg#..',
];

const TEARFUL_EYES = [
  '........................',
  '....####........####....',
  '...#gggg#......#gggg#...',
  '..#gggwwg#....#gwwggg#..',
  '..#gwwkkg######gkkwwg#..',
  '..#gwwkkggggggggkkwwg#..',
  '..#gbbbggggggggggbbbg#..',
];

const SIDEWAYS_EYES = [
  '.....................rrr',
  '....####........####...r',
  '...#gggg#......#gggg#.r.',
  '..#gwwwwg#....#gwwwwg#..',
  '..#gwwkkg######gwwkkg#r.',
  '..#gwwkkggggggggwwkkg#..',
  '..#ggwwggggggggggwwgg#..',
];

const SMILING_MOUTH = [
  '.#gggggggggggggggggggg#.',
  '.#gppggggggggggggggppg#.',
  '.#gppggg#gggggg#gggppg#.',
  '.#ggggggg######ggggggg#.',
  '..#gggggggggggggggggg#..',
];

const ROUND_MOUTH = [
  '.#gggggggggggggggggggg#.',
  '.#gppgggggg##ggggggppg#.',
  '.#gppggggg#rr#gggggppg#.',
  '.#ggggggggg##ggggggggg#.',
  '..#gggggggggggggggggg#..',
];

const FLAT_MOUTH = [
  '.#gggggggggggggggggggg#.',
  '.#gppggggggggggggggppg#.',
  '.#gppggggggggggggggppg#.',
  '.#gggggggg####gggggggg#.',
  '..#gggggggggggggggggg#..',
];

const FROWNING_MOUTH = [
  '.#ggbggggggggggggggbgg#.',
  '.#gpbggggggggggggggbpg#.',
  '.#gppgggg######ggggppg#.',
  '.#gggggg#gggggg#gggggg#.',
  '..#gggggggggggggggggg#..',
];

const LAUGHING_MOUTH = [
  '.#gggggggggggggggggggg#.',
  '.#gppggg########gggppg#.',
  '.#gppggg#rrrrrr#gggppg#.',
  '.#ggggggg#pppp#ggggggg#.',
  '..#ggggggg####ggggggg#..',
];

const BODY = [
  '...##dddddddddddddd##...',
  '....#rrrrrrrrrrrrrr#....',
  '...#gggccrrrrrrccggg#...',
  '..##ggccccrrrrccccgg##..',
  '.#g#ggcccrrccrrcccgg#g#.',
  '#ggg#ggccccccccccgg#ggg#',
  '#gdg#gg#cccccccc#gg#gdg#',
  '.#gd#gg#cccccccc#gg#dg#.',
  '#ggg#ggg########ggg#ggg#',
  '#########llllll#########',
  '.llllllllllllllllllllll.',
  '...llllllllllllllllll...',
];

export const MASCOT_SPRITES = {
  idle: [...OPEN_EYES, ...SMILING_MOUTH, ...BODY],
  blink: [...CLOSED_EYES, ...SMILING_MOUTH, ...BODY],
  speaking: [...OPEN_EYES, ...ROUND_MOUTH, ...BODY],
  empty: [...UPWARD_EYES, ...FLAT_MOUTH, ...BODY],
  notFound: [...SIDEWAYS_EYES, ...ROUND_MOUTH, ...BODY],
  error: [...TEARFUL_EYES, ...FROWNING_MOUTH, ...BODY],
  success: [...SPARKLING_EYES, ...LAUGHING_MOUTH, ...BODY],
};

export type MascotPose = keyof typeof MASCOT_SPRITES;

/** Returns an SVG path that covers the cells of `rows` that hold `symbol`. */
export function getSpritePath(rows: readonly string[], symbol: string): string {
  const runPattern = new RegExp(`${symbol}+`, 'g');
  return rows
    .flatMap((row, y) =>
      [...row.matchAll(runPattern)].map((run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`),
    )
    .join('');
}
