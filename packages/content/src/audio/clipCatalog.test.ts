import { formatSyllable } from '@tiantian/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createClipCatalog, findSyllableClip, findWordClips, listSpokenSyllables } from './clipCatalog';

function createClips(voice, keys, isDerived = false) {
  return keys.split(' ').map((key) => ({ key, fileName: `${key}_${voice}`, voice, isDerived }));
}

const catalog = createClipCatalog([
  ...createClips('female', 'ni2 ni3 hao3 lv4 xi2 ma1 hua1 you2 pian4 zuo3'),
  ...createClips('male', 'ni2 ni3 hao3 lian4 xi2 ma1 ma5 hua1 er5 pian4'),
  ...createClips('female', 'ma5 bian5 hua1r dian3r', true),
]);

describe('findSyllableClip', () => {
  it.each([
    ['hǎo', 'hao3_female'],
    ['lǜ', 'lv4_female'],
    ['liàn', 'lian4_male'],
    ['ma', 'ma5_male'],
  ])('returns the first clip of %s', (pinyin, expected) => {
    expect(findSyllableClip(catalog, pinyin)).toBe(expected);
  });

  it('returns null for a syllable without a clip', () => {
    expect(findSyllableClip(catalog, 'ế')).toBeNull();
  });
});

describe('findWordClips', () => {
  it.each([
    ['prefers the female voice', 'hǎo huā', 'hao3_female hua1_female'],
    ['applies third-tone sandhi', 'nǐ hǎo', 'ni2_female hao3_female'],
    ['uses the male voice throughout if one syllable needs it', 'liàn xí', 'lian4_male xi2_male'],
    ['prefers a recorded neutral tone to a derived one', 'mā ma', 'ma1_male ma5_male'],
    ['uses a derived neutral tone if none is recorded', 'zuǒ bian', 'zuo3_female bian5_female'],
    ['speaks 儿化 as one syllable', 'huā r', 'hua1r_female'],
    ['applies sandhi before 儿化', 'yǒu diǎn r', 'you2_female dian3r_female'],
    ['appends a neutral er if the rhotacised syllable has no clip', 'piàn r', 'pian4_male er5_male'],
  ])('%s', (_, pinyin, expected) => {
    expect(findWordClips(catalog, pinyin.split(' '))).toEqual(expected.split(' '));
  });

  it('returns null instead of mixing voices', () => {
    expect(findWordClips(catalog, ['lǜ', 'liàn'])).toBeNull();
  });
});

describe('listSpokenSyllables', () => {
  it.each([
    ['hǎo', [3]],
    ['zhǎn lǎn guǎn', [2, 2, 3]],
    ['qǐ yǒu cǐ lǐ', [2, 3, 2, 3]],
    ['hú jiǎ hǔ wēi', [2, 2, 3, 1]],
    ['jiě jie', [3, 5]],
    ['nǎ r yǒu', [2, 3]],
  ])('gives %s the tones %j', (pinyin, expected) => {
    expect(listSpokenSyllables(pinyin.split(' ')).map(({ tone }) => tone)).toEqual(expected);
  });

  it('leaves no adjacent third tones, and changes only a third tone before another', () => {
    const property = fc.property(fc.array(fc.constantFrom(1, 2, 3, 3, 3, 4, 5), { maxLength: 6 }), (tones) => {
      const syllables = tones.map((tone) => formatSyllable({ plain: 'ma', tone }));
      const spokenTones = listSpokenSyllables(syllables).map(({ tone }) => tone);
      expect(spokenTones.join('')).not.toContain('33');
      spokenTones.forEach((tone, index) => {
        if (tone !== tones[index]) expect([tone, tones[index], tones[index + 1]]).toEqual([2, 3, 3]);
      });
    });
    fc.assert(property, { seed: 1 });
  });
});
