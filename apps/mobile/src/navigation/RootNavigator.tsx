import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CharacterDetailScreen } from '../features/characterDetail/CharacterDetailScreen';
import { DictationScreen } from '../features/dictation/DictationScreen';
import { HandwritingScreen } from '../features/handwriting/HandwritingScreen';
import { InitialPickerScreen } from '../features/lookup/browse/InitialPickerScreen';
import { RadicalCharactersScreen } from '../features/lookup/browse/RadicalCharactersScreen';
import { RadicalPickerScreen } from '../features/lookup/browse/RadicalPickerScreen';
import { StrokeCountCharactersScreen } from '../features/lookup/browse/StrokeCountCharactersScreen';
import { StrokeCountPickerScreen } from '../features/lookup/browse/StrokeCountPickerScreen';
import { SyllableCharactersScreen } from '../features/lookup/browse/SyllableCharactersScreen';
import { SyllablePickerScreen } from '../features/lookup/browse/SyllablePickerScreen';
import { ListImportScreen } from '../features/saved/ListImportScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { LicenseScreen } from '../features/settings/LicenseScreen';
import { StrokePlayerScreen } from '../features/strokePlayer/StrokePlayerScreen';
import { CompoundListScreen } from '../features/words/CompoundListScreen';
import { WordDetailScreen } from '../features/words/WordDetailScreen';
import { type Theme, useTheme } from '../theme/ThemeContext';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      background: colors.background,
      border: colors.divider,
      card: colors.background,
      notification: colors.danger,
      primary: colors.primary,
      text: colors.foreground,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={toNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CharacterDetail" component={CharacterDetailScreen} />
        <Stack.Screen name="Dictation" component={DictationScreen} />
        <Stack.Screen name="Handwriting" component={HandwritingScreen} />
        <Stack.Screen name="InitialPicker" component={InitialPickerScreen} />
        <Stack.Screen name="RadicalCharacters" component={RadicalCharactersScreen} />
        <Stack.Screen name="RadicalPicker" component={RadicalPickerScreen} />
        <Stack.Screen name="StrokeCountCharacters" component={StrokeCountCharactersScreen} />
        <Stack.Screen name="StrokeCountPicker" component={StrokeCountPickerScreen} />
        <Stack.Screen name="SyllableCharacters" component={SyllableCharactersScreen} />
        <Stack.Screen name="SyllablePicker" component={SyllablePickerScreen} />
        <Stack.Screen name="ListImport" component={ListImportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
        <Stack.Screen name="StrokePlayer" component={StrokePlayerScreen} />
        <Stack.Screen name="CompoundList" component={CompoundListScreen} />
        <Stack.Screen name="WordDetail" component={WordDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
