import { type AnimSpeed, type DictationItem, isListening, loadDictationItems } from '@tiantian/core';
import { type ReactElement, useState } from 'react';

import { QueryResult } from '../../components/ContentBoundary';
import { LeaveGuard } from '../../components/dialogs/LeaveGuard';
import { StackScreen } from '../../components/Screen';
import { SpeedControl } from '../../components/SpeedControl';
import type { RootScreenProps } from '../../components/useRootNavigation';
import { useStrings } from '../../locales/LocaleContext';
import type { Content } from '../../services/createContentStore';
import { useContentQuery } from '../../services/useContentQuery';
import { ListeningView } from './ListeningView';
import { MarkingView } from './MarkingView';
import { ResultView } from './ResultView';
import { SetupView } from './SetupView';
import { useDictation } from './useDictation';

interface ExerciseProps {
  items: DictationItem[];
  pace: AnimSpeed;
  paceControl: ReactElement;
}

function Exercise({ items, pace, paceControl }: ExerciseProps): ReactElement {
  const { dictation } = useStrings();
  const [state, dispatch] = useDictation(items, pace);
  if (state.status === 'finished') return <ResultView state={state} dispatch={dispatch} />;
  return (
    <>
      {isListening(state) ? (
        <ListeningView state={state} dispatch={dispatch} paceControl={paceControl} />
      ) : (
        <MarkingView state={state} dispatch={dispatch} />
      )}
      <LeaveGuard
        isActive
        onPrompt={() => dispatch({ type: 'pause' })}
        title={dictation.leaveTitle}
        message={dictation.leaveMessage}
        confirmLabel={dictation.leave}
      />
    </>
  );
}

function loadItems({ repo }: Content, headwords: string[]): Promise<DictationItem[]> {
  return loadDictationItems(repo, headwords);
}

export function DictationScreen({ route }: RootScreenProps<'Dictation'>): ReactElement {
  const { dictation } = useStrings();
  const query = useContentQuery(loadItems, route.params.headwords);
  const [pace, setPace] = useState<AnimSpeed>('normal');
  const [startedItems, setStartedItems] = useState<DictationItem[] | null>(null);
  const paceControl = <SpeedControl label={dictation.pace} value={pace} onChange={setPace} />;
  return (
    <StackScreen title={dictation.title}>
      {startedItems ? (
        <Exercise items={startedItems} pace={pace} paceControl={paceControl} />
      ) : (
        <QueryResult query={query}>
          {(items) => <SetupView items={items} paceControl={paceControl} onStart={setStartedItems} />}
        </QueryResult>
      )}
    </StackScreen>
  );
}
