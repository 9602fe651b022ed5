import { INDEX_LETTERS, INITIALS, ZERO_INITIAL_LETTERS } from '@tiantian/core';
import { type ReactElement, useState } from 'react';

import { MascotPrompt } from '../../../components/mascot/MascotPrompt';
import { ScrollBody, StackScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { RootScreenProps } from '../../../components/useRootNavigation';
import { useStrings } from '../../../locales/LocaleContext';
import { KeyGrid } from './KeyGrid';

export function InitialPickerScreen({ navigation }: RootScreenProps<'InitialPicker'>): ReactElement {
  const { browse } = useStrings();
  const [grouping, setGrouping] = useState<'initial' | 'letter'>('initial');

  function renderKeys(values: readonly string[]): ReactElement {
    return (
      <KeyGrid
        values={values}
        color="pinyinMode"
        minKeyWidth={66}
        onSelect={(groupKey) => navigation.navigate('SyllablePicker', { grouping, groupKey })}
      />
    );
  }

  return (
    <StackScreen title={browse.pinyinTitle}>
      <ScrollBody>
        <SegmentedControl
          label={browse.pinyinTitle}
          options={{ initial: browse.byInitial, letter: browse.byLetter }}
          value={grouping}
          onChange={setGrouping}
        />
        <MascotPrompt message={grouping === 'initial' ? browse.initialPrompt : browse.letterPrompt} />
        {grouping === 'initial' ? (
          <>
            {renderKeys(INITIALS)}
            <Section title={browse.noInitial}>{renderKeys(ZERO_INITIAL_LETTERS)}</Section>
          </>
        ) : (
          renderKeys(INDEX_LETTERS)
        )}
      </ScrollBody>
    </StackScreen>
  );
}
