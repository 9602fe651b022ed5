import { memoize } from '../memoize';
import { loadUnihanProperty } from './mojidata';

export interface UnihanReadings {
  /** 通用规范汉字字典, in alphabetical order. */
  kTGHZ2013: Map<string, string[]>;
  /** 现代汉语词典 of 1983, which includes tone sandhi and superseded readings. */
  kXHC1983: Map<string, string[]>;
  /** The most customary reading first. */
  kMandarin: Map<string, string[]>;
  /** 汉语大字典, which includes historical readings. */
  kHanyuPinyin: Map<string, string[]>;
}

/** Parses values such as "043.100:chéng 337.020:shèng" and "10021.010:hǎo,hào". */
function loadReadingProperty(property: keyof UnihanReadings): Map<string, string[]> {
  const entries = [...loadUnihanProperty(property)].map(([character, value]) => {
    const readings = value.split(' ').flatMap((item) => item.replace(/^.*:/, '').split(','));
    return [character, [...new Set(readings.map((reading) => reading.normalize('NFC')))]] as [string, string[]];
  });
  return new Map(entries);
}

export const loadUnihanReadings = memoize((): UnihanReadings => ({
  kTGHZ2013: loadReadingProperty('kTGHZ2013'),
  kXHC1983: loadReadingProperty('kXHC1983'),
  kMandarin: loadReadingProperty('kMandarin'),
  kHanyuPinyin: loadReadingProperty('kHanyuPinyin'),
}));
