import { Component, type ReactElement, type ReactNode } from 'react';
import { useInk } from '../../theme';
import { Column } from '../atoms';
import { EmptyState } from '../molecules';

function CrashPage({ onRetry }: { onRetry: () => void }): ReactElement {
  const backgroundColor = useInk('page');
  return (
    <Column isFlexible justify="center" style={{ backgroundColor }}>
      <EmptyState
        icon="alert"
        tone="danger"
        title="Something went wrong"
        message="Your answers are saved. Pick up where you left off."
        action={{ label: 'Try again', variant: 'primary', onPress: onRetry }}
      />
    </Column>
  );
}

interface CrashGuardState {
  hasCrashed: boolean;
}

export class CrashGuard extends Component<{ children: ReactNode }, CrashGuardState> {
  override state: CrashGuardState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashGuardState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashPage onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
