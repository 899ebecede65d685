import type { ReactNode } from 'react';

import { Component } from 'react';

import { ErrorState } from '@/components/molecules';
import { ScreenFrame } from '@/components/templates';

interface State {
  hasError: boolean;
}

/** Keeps the store and the sync queue running after a screen throws. Retrying remounts the screens. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenFrame>
        <ErrorState
          message="Your sessions, photos and records are saved on this phone. You can pick up where you left off from Home."
          onRetry={() => this.setState({ hasError: false })}
          title="Something went wrong"
        />
      </ScreenFrame>
    );
  }
}
