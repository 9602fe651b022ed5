import { groupBy } from '../collections/groupBy';
import type { ContentRepo } from '../content/ContentRepo';
import type { CharacterSummary, TonedSyllable, Word } from '../content/entities';
import { getCharId } from '../text/han';
import { isSingleCharacter } from '../userData/savedLists';

export interface DictationItem {
  headword: string;
  pinyin: string;
  /** Groups of clips, spoken with a short pause between groups. Empty if the item has no audio. */
  phrases: string[][];
}

/** A teacher says "晴，晴天的晴", since the syllable alone could be any of its homophones. */
function createCharacterItem(
  summary: CharacterSummary,
  hintPronunciations: Word[],
  syllables: readonly TonedSyllable[],
): DictationItem {
  const { char: headword, pinyin } = summary;
  const [clip, particleClip] = [pinyin, 'de'].map(
    (other) => syllables.find((syllable) => syllable.pinyin === other)?.audioFile,
  );
  if (!clip) return { headword, pinyin, phrases: [] };

  const hints = hintPronunciations.filter(({ audioFiles }) => audioFiles.length > 0);
  const hint = hints.find((word) => word.pinyin.split(' ').includes(pinyin)) ?? hints[0];
  const hintPhrases = hint && particleClip ? [[...hint.audioFiles, particleClip, clip]] : [];
  return { headword, pinyin, phrases: [[clip], ...hintPhrases] };
}

/** Returns an item for each of `headwords`, in order. */
export async function loadDictationItems(
  repo: ContentRepo,
  syllables: readonly TonedSyllable[],
  headwords: readonly string[],
): Promise<DictationItem[]> {
  const summaries = await repo.getSummaries(headwords.filter(isSingleCharacter).map(getCharId));
  const words = await repo.getWords([...headwords, ...summaries.flatMap(({ hintWord }) => hintWord ?? [])]);
  const summaryByChar = new Map(summaries.map((summary) => [summary.char, summary]));
  const pronunciationsByWord = groupBy(words, ({ word }) => word);

  return headwords.map((headword) => {
    const summary = summaryByChar.get(headword);
    if (summary) return createCharacterItem(summary, pronunciationsByWord.get(summary.hintWord ?? '') ?? [], syllables);
    const { pinyin = '', audioFiles = [] } = pronunciationsByWord.get(headword)?.[0] ?? {};
    return { headword, pinyin, phrases: audioFiles.length > 0 ? [audioFiles] : [] };
  });
}
