import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../layout/Screen';
import {ErrorState} from './emptyStatePresets';

function RecoveryScreen({onRetry}) {
  const {t} = useTranslation();
  return (
    <Screen header={null} layout="fill">
      <ErrorState
        title={t('states.crash.title')}
        message={t('states.crash.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

/**
 * Reports a rendering error and offers to mount its children again. The session
 * runs outside React, so tracking and sync continue meanwhile.
 */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.crashReporter.reportError(error);
  }

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
