import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
        >
          <Button
            label={i18n.t('common.actions.retry')}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
