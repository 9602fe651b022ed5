import { INDEX_LETTERS, INITIALS } from '@tiantian/core';
import { type ReactElement, useState } from 'react';

import { MascotPrompt } from '../../../components/mascot/MascotPrompt';
import { ScrollBody, StackScreen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { RootScreenProps } from '../../../components/useRootNavigation';
import { useStrings } from '../../../locales/LocaleContext';
import { KeyGrid } from './KeyGrid';

export function InitialPickerScreen({ navigation }: RootScreenProps<'InitialPicker'>): ReactElement {
  const { browse } = useStrings();
  const [grouping, setGrouping] = useState<'initial' | 'letter'>('initial');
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
        <KeyGrid
          values={grouping === 'initial' ? INITIALS : INDEX_LETTERS}
          color="pinyinMode"
          minKeyWidth={66}
          onSelect={(groupKey) => navigation.navigate('SyllablePicker', { grouping, groupKey })}
        />
      </ScrollBody>
    </StackScreen>
  );
}
