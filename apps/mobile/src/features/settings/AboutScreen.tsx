import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import credits from '../../../assets/generated/credits.json';
import { LinkRow, RowGroup, StaticRow } from '../../components/GroupedList';
import { Mascot } from '../../components/mascot/Mascot';
import { StackScreen, useBottomPadding } from '../../components/Screen';
import { ThemedText } from '../../components/ThemedText';
import type { RootScreenProps } from '../../components/useRootNavigation';
import { useLocale, useStrings } from '../../locales/LocaleContext';
import { useServices } from '../../services/ServicesContext';

function Statement({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <RowGroup title={title}>
      <StaticRow>
        <ThemedText variant="detail" style={styles.texts}>
          {text}
        </ThemedText>
      </StaticRow>
    </RowGroup>
  );
}

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { about, settings, appName } = useStrings();
  const locale = useLocale();
  const { device } = useServices();
  const paddingBottom = useBottomPadding();
  return (
    <StackScreen title={settings.about}>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <View style={styles.identity}>
          <Mascot pose="idle" size={96} />
          <ThemedText variant="kaitiLarge">{appName}</ThemedText>
          <ThemedText variant="detail" color="foregroundMuted" isCentered>
            {about.version(device.appVersion)}
          </ThemedText>
        </View>
        <Statement title={about.privacy} text={about.privacyStatement} />
        <Statement title={about.lexicon} text={about.lexiconStatement} />
        <RowGroup title={about.sources}>
          {credits.map(({ name, use, license }, creditIndex) => (
            <LinkRow key={name} onPress={() => navigation.navigate('License', { creditIndex })}>
              <View style={styles.texts}>
                <ThemedText>{use[locale]}</ThemedText>
                <ThemedText variant="caption" color="foregroundMuted">{`${name} · ${license}`}</ThemedText>
              </View>
            </LinkRow>
          ))}
        </RowGroup>
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, paddingHorizontal: 16, paddingTop: 20 },
  texts: { flex: 1, paddingVertical: 6 },
});
