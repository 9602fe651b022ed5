import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { useStrings } from '../locales/LocaleContext';
import { Screen } from './Screen';
import { FailureView } from './StatusView';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { failures } = useStrings();
  return (
    <Screen>
      <FailureView title={failures.crashTitle} hint={failures.crashHint} onRetry={onRetry} />
    </Screen>
  );
}

/** Replaces a tree that threw while rendering with a screen that can mount it again. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
