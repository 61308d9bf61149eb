import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { themedStyles } from './themes/theme';

function Crashed({ onRetry, onLeave }) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().screen}>
      <EmptyState icon="coffee-off-outline" message={t('common.crashed')}>
        <Button label={t('common.retry')} onPress={onRetry} />
        {onLeave && <Button kind="secondary" label={t('common.backToMap')} onPress={onLeave} />}
      </EmptyState>
    </View>
  );
}

/** Shows a way on, not a blank page, when what it holds throws. */
export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ hasCrashed: false })} onLeave={this.props.onLeave} />;
  }
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
