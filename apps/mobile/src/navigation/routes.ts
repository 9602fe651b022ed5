import type { NavigatorScreenParams } from '@react-navigation/native';
import type { RadicalKey, Tone } from '@tiantian/core';

export type TabParams = { Lookup: undefined; Saved: undefined; Settings: undefined };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  InitialPicker: undefined;
  SyllablePicker: { grouping: 'initial' | 'letter'; groupKey: string };
  SyllableCharacters: { pinyinPlain: string; tone?: Tone };
  RadicalPicker: undefined;
  RadicalCharacters: RadicalKey;
  StrokeCountPicker: undefined;
  StrokeCountCharacters: { strokeCount: number };
  Handwriting: undefined;
  /** `pinyin` is the reading by which the user found the character. */
  CharacterDetail: { charId: number; pinyin?: string };
  StrokePlayer: { charId: number; pinyin: string; audioFile: string | null };
  WordDetail: { word: string };
  CompoundList: { charId: number; kind: 'words' | 'idioms' };
  ListImport: { listId: string };
  Dictation: { headwords: string[] };
  About: undefined;
  License: { creditIndex: number };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends StackParams {}
  }
}
