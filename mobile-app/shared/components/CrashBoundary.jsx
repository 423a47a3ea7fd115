// A screen that crashes is reported and offers to try again, while the rest of the app goes on working.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { reportCrash } from '../services/crashReports';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function Crashed({ navigation, onRetry }) {
  const { t } = useTranslation();
  const back = navigation.getState().type !== 'tab' && navigation.canGoBack();
  return (
    <Screen back={back} title={t('crash.title')}>
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title={t('crash.what')}
        text={t('crash.help')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}

class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error, this.props.route.name);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed navigation={this.props.navigation} onRetry={() => this.setState({ crashed: false })} />;
  }
}

/** A navigator's `screenLayout`. */
export const withCrashBoundary = (screen) => <CrashBoundary {...screen} />;
