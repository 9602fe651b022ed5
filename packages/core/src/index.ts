export * from './collections/groupBy';
export * from './pinyin/alignment';
export * from './pinyin/syllable';
export * from './text/han';
export * from './content/structure';
export * from './content/strokeNames';
