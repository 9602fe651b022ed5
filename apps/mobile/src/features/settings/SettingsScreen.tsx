import type { Settings } from '@tiantian/core';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Eraser from 'lucide-react-native/icons/eraser';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WholeWord from 'lucide-react-native/icons/whole-word';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { RowGroup } from '../../components/GroupedList';
import { Screen, TabHeader } from '../../components/Screen';
import { ThemedIcon } from '../../components/ThemedIcon';
import { ThemedText } from '../../components/ThemedText';
import { useRootNavigation } from '../../components/useRootNavigation';
import { useStrings } from '../../locales/LocaleContext';
import { useServices, useUserState } from '../../services/ServicesContext';
import { useSendFeedback } from '../../services/useSendFeedback';
import { ActionRow, ChoiceRow, SwitchRow } from './settingRows';

export function SettingsScreen(): ReactElement {
  const { settings: strings, tabs, common } = useStrings();
  const navigation = useRootNavigation();
  const { userStore, toastStore } = useServices();
  const settings = useUserState((state) => state.settings);
  const sendFeedback = useSendFeedback();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function bindSetting<Key extends keyof Settings>(
    key: Key,
  ): { value: Settings[Key]; onChange: (value: Settings[Key]) => void } {
    return {
      value: settings[key],
      onChange: (value) => userStore.update('settings', (current) => ({ ...current, [key]: value })),
    };
  }

  function clearRecentItems(): void {
    if (userStore.update('recentItems', () => [])) toastStore.show({ getMessage: () => strings.recentCleared });
  }

  return (
    <Screen>
      <TabHeader title={tabs.settings} />
      <ScrollView>
        <RowGroup title={strings.display}>
          <ChoiceRow icon={SunMoon} label={strings.theme} options={strings.themes} {...bindSetting('theme')} />
          <ChoiceRow
            icon={Languages}
            label={strings.language}
            options={strings.languages}
            {...bindSetting('language')}
          />
          <ChoiceRow
            icon={ALargeSmall}
            label={strings.charSize}
            options={strings.charSizes}
            {...bindSetting('charSize')}
          />
          <SwitchRow icon={WholeWord} label={strings.definitionPinyin} {...bindSetting('showDefinitionPinyin')} />
        </RowGroup>
        <RowGroup title={strings.strokesAndSound}>
          <ChoiceRow icon={Gauge} label={strings.animSpeed} options={common.speeds} {...bindSetting('animSpeed')} />
          <SwitchRow icon={Volume2} label={strings.autoplay} {...bindSetting('autoplayAudio')} />
        </RowGroup>
        <RowGroup>
          <ActionRow icon={Eraser} label={strings.clearRecent} onPress={() => setIsConfirmingClear(true)} />
          <ActionRow
            icon={Mail}
            label={strings.feedback}
            onPress={() => void sendFeedback(userStore.getState().recentItems[0]?.charId)}
          />
          <ActionRow icon={Info} label={strings.about} onPress={() => navigation.navigate('About')} />
        </RowGroup>
        <View style={styles.privacyNote}>
          <ThemedIcon icon={ShieldCheck} color="success" size={18} />
          <ThemedText variant="caption" color="success" style={styles.privacyText}>
            {strings.privacyNote}
          </ThemedText>
        </View>
      </ScrollView>
      {isConfirmingClear && (
        <ConfirmDialog
          title={strings.clearRecentTitle}
          message={strings.clearRecentMessage}
          confirmLabel={strings.clear}
          confirmIcon={Eraser}
          onConfirm={clearRecentItems}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { alignItems: 'center', flexDirection: 'row', gap: 6, justifyContent: 'center', padding: 20 },
  privacyText: { flexShrink: 1 },
});
