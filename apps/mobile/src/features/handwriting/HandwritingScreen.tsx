import { type CharacterSummary, MAX_HANDWRITING_STROKES, type Polyline, recognizeCharacter } from '@tiantian/core';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/buttons';
import { QueryResult } from '../../components/ContentBoundary';
import { InkCanvas } from '../../components/InkCanvas';
import { MascotPrompt } from '../../components/mascot/MascotPrompt';
import { FixedBody, StackScreen } from '../../components/Screen';
import { Tianzige } from '../../components/Tianzige';
import { useCanvasSize } from '../../components/useCanvasSize';
import { useScreenLimits } from '../../components/useScreenLimits';
import { useStrings } from '../../locales/LocaleContext';
import type { Content } from '../../services/createContentStore';
import { useContentQuery } from '../../services/useContentQuery';
import { CandidateTiles } from './CandidateTiles';

/** Fills the rows on a tablet. */
const MAX_CANDIDATE_COUNT = 18;
/** The header, prompt, buttons and candidates. */
const RESERVED_HEIGHTS = { oneRow: 318, twoRows: 399 };

async function loadCandidates(
  { repo, loadHandwritingIndex }: Content,
  strokes: Polyline[],
): Promise<CharacterSummary[]> {
  return repo.getSummaries(recognizeCharacter(await loadHandwritingIndex(), strokes, MAX_CANDIDATE_COUNT));
}

function getPromptKey(strokeCount: number): 'emptyPrompt' | 'candidatesPrompt' | 'limitPrompt' {
  if (strokeCount === 0) return 'emptyPrompt';
  return strokeCount < MAX_HANDWRITING_STROKES ? 'candidatesPrompt' : 'limitPrompt';
}

export function HandwritingScreen(): ReactElement {
  const { handwriting } = useStrings();
  const { isShort } = useScreenLimits();
  const canvasSize = useCanvasSize(isShort ? RESERVED_HEIGHTS.oneRow : RESERVED_HEIGHTS.twoRows);
  const [strokes, setStrokes] = useState<Polyline[]>([]);
  const query = useContentQuery(loadCandidates, strokes);
  const isEmpty = strokes.length === 0;

  function addStroke(stroke: Polyline): void {
    setStrokes((current) => (current.length < MAX_HANDWRITING_STROKES ? [...current, stroke] : current));
  }

  return (
    <StackScreen title={handwriting.title}>
      <FixedBody>
        <MascotPrompt message={handwriting[getPromptKey(strokes.length)]} />
        <View style={styles.flexible}>
          <QueryResult query={query}>
            {(candidates) => (
              // A new key scrolls back to the best candidate.
              <CandidateTiles key={candidates[0]?.id} candidates={candidates} />
            )}
          </QueryResult>
        </View>
        <View style={styles.canvas}>
          <Tianzige size={canvasSize}>
            <InkCanvas size={canvasSize} strokes={strokes} onStroke={addStroke} />
          </Tianzige>
        </View>
        <View style={styles.buttons}>
          <ActionButton
            label={handwriting.undo}
            icon={Undo2}
            disabled={isEmpty}
            onPress={() => setStrokes((current) => current.slice(0, -1))}
            style={styles.flexible}
          />
          <ActionButton
            label={handwriting.clear}
            icon={Eraser}
            disabled={isEmpty}
            onPress={() => setStrokes([])}
            style={styles.flexible}
          />
        </View>
      </FixedBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  canvas: { alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: 10 },
});
