import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { LanguageProvider } from '../i18n/LanguageProvider';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ErrorState } from './ui/ErrorState';
import { Page } from './ui/Page';

type Props = PropsWithChildren<{ onError: () => void }>;
type State = { failure: { error: unknown } | null };

/** Replaces a tree that failed to start or render with a message and a button that restarts it. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    // The stored settings may be what failed to load, so this page follows the system's.
    return (
      <LanguageProvider preference="system">
        <ThemeProvider preference="system">
          <Page>
            <ErrorState error={failure.error} onRetry={() => this.setState({ failure: null })} />
          </Page>
        </ThemeProvider>
      </LanguageProvider>
    );
  }
}
