import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import { getCharId, isSingleCharacter } from '@tiantian/core';

/** navigation/routes.ts declares the routes globally, so that features have their types without importing it. */
type RouteParams = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export type RootScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useRootNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

/** Returns a function that opens the page of a character or a word. */
export function useOpenEntry(): (headword: string, pinyin?: string) => void {
  const navigation = useRootNavigation();
  return (headword, pinyin) => {
    // The second tap of a double tap arrives after the first has pushed its screen.
    if (!navigation.isFocused()) return;
    if (isSingleCharacter(headword)) navigation.push('CharacterDetail', { charId: getCharId(headword), pinyin });
    else navigation.push('WordDetail', { word: headword });
  };
}
