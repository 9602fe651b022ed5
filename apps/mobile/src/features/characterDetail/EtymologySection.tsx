import type { Etymology } from '@tiantian/core';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { CharacterLink } from '../../components/CharacterLink';
import { ContentCard } from '../../components/OutlinedCard';
import { RubyText } from '../../components/RubyText';
import { Section, WrappingRow } from '../../components/Section';
import { ThemedText } from '../../components/ThemedText';
import { TianzigeCharacter } from '../../components/TianzigeCharacter';
import { useStrings } from '../../locales/LocaleContext';

const GRID_SIZE = 50;

export function EtymologySection({ char, etymology }: { char: string; etymology: Etymology }): ReactElement {
  const { entry } = useStrings();
  const { text, pinyin, formation, components } = etymology;
  return (
    <Section title={entry.etymology}>
      <ContentCard>
        <WrappingRow style={styles.summary}>
          <WrappingRow style={styles.equation}>
            {components.map((component, index) => (
              <Fragment key={index}>
                {component.hasEntry ? (
                  <CharacterLink char={component.char} size={GRID_SIZE} />
                ) : (
                  <TianzigeCharacter char={component.char} size={GRID_SIZE} />
                )}
                <ThemedText color="foregroundMuted" isCompact>
                  {index < components.length - 1 ? '+' : '='}
                </ThemedText>
              </Fragment>
            ))}
            <View accessible aria-label={char}>
              <TianzigeCharacter char={char} size={GRID_SIZE} />
            </View>
          </WrappingRow>
          {formation && <Badge text={entry.formations[formation]} />}
        </WrappingRow>
        <RubyText text={text} pinyin={pinyin} />
      </ContentCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', justifyContent: 'space-between' },
  equation: { alignItems: 'center', flexShrink: 1 },
});
