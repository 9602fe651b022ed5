import { describe, expect, it } from 'vitest';

import { parseDataFile } from '../sources/dataFile';
import { loadStandardLevels } from '../sources/mojidata';
import { loadSimilarCharacters, shapeFileSchema } from './similarCharacters';

const similarCharacters = loadSimilarCharacters();

describe('loadSimilarCharacters', () => {
  it.each([
    ['晴', '睛清情请青'],
    ['胡', '湖故'],
    ['郊', '效较胶'],
    ['鲭', '清晴'],
  ])('matches %s with %s by their main component', (character, expected) => {
    expect(similarCharacters.get(character)).toEqual(expect.arrayContaining([...expected]));
  });

  it.each([
    ['己', '已巳'],
    ['未', '末'],
    ['人', '入八'],
    ['乌', '鸟'],
    ['拔', '拨'],
    ['晴', '睛'],
  ])('starts the list of %s with the shape group %s', (character, expected) => {
    expect(similarCharacters.get(character)?.slice(0, expected.length)).toEqual([...expected]);
  });

  it('omits a character that shares only the radical', () => {
    expect(similarCharacters.get('晴')).not.toContain('晚');
  });

  it('omits a character that has a common radical in another layout', () => {
    expect(similarCharacters.get('困')).not.toContain('宋');
  });

  it('lists at most 12 other level-1 characters', () => {
    const invalidEntries = [...similarCharacters].filter(
      ([character, matches]) =>
        matches.length > 12 || matches.some((match) => match === character || loadStandardLevels().get(match) !== 1),
    );
    expect(invalidEntries).toEqual([]);
  });
});

describe('shapeFileSchema', () => {
  it.each(['未', '未未', '鸟鳥'])('rejects the group %s', (group) => {
    expect(() => parseDataFile('groups.yaml', `section: 己已 ${group}`, shapeFileSchema)).toThrow(
      'groups.yaml: section.1',
    );
  });
});
