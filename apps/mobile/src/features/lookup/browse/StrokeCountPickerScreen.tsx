import type { ReactElement } from 'react';

import { QueryResult } from '../../../components/ContentBoundary';
import { MascotPrompt } from '../../../components/mascot/MascotPrompt';
import { ScrollBody, StackScreen } from '../../../components/Screen';
import type { RootScreenProps } from '../../../components/useRootNavigation';
import { useStrings } from '../../../locales/LocaleContext';
import { useContentQuery } from '../../../services/useContentQuery';
import { KeyGrid } from './KeyGrid';
import { loadStrokeCounts } from './loadStrokeCounts';

export function StrokeCountPickerScreen({ navigation }: RootScreenProps<'StrokeCountPicker'>): ReactElement {
  const { browse, common } = useStrings();
  const query = useContentQuery(loadStrokeCounts, null);
  return (
    <StackScreen title={browse.strokeCountTitle}>
      <QueryResult query={query}>
        {(strokeCounts) => (
          <ScrollBody>
            <MascotPrompt message={browse.strokeCountPrompt} />
            <KeyGrid
              values={strokeCounts}
              color="strokeMode"
              minKeyWidth={60}
              getLabel={common.strokeCount}
              onSelect={(strokeCount) => navigation.navigate('StrokeCountCharacters', { strokeCount })}
            />
          </ScrollBody>
        )}
      </QueryResult>
    </StackScreen>
  );
}
