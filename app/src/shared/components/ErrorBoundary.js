import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ports } from '@/services/ports';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function FailureScreen({ message, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen bare>
      <EmptyState
        icon={CircleAlert}
        color="caution"
        title={t('crash.title')}
        body={message ?? t('crash.body')}
      >
        <Button label={t('actions.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  componentDidCatch(error) {
    ports.crashReports.report(error);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return <FailureScreen onRetry={() => this.setState({ failed: false })} />;
  }
}
