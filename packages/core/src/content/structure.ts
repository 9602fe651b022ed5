/** The layouts (结构) taught in school. `framed` is 镶嵌 (坐, 爽) and `triangular` is 品字形 (晶). */
export const STRUCTURES = [
  'single',
  'leftRight',
  'topBottom',
  'leftMiddleRight',
  'topMiddleBottom',
  'enclosed',
  'halfEnclosed',
  'framed',
  'triangular',
] as const;

export type Structure = (typeof STRUCTURES)[number];
