import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { FailedState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useTheme } from '../components/themes/theme';

const NOT_LOADED = { key: 'offline', isUnreachable: true };

/**
 * A screen whose code a browser fetches when it is first opened: `lazyScreen(() => import('./X'), 'X')`.
 * React.lazy would remember one failed fetch for ever.
 */
export function lazyScreen(load, exportName) {
  let loaded = null;
  return function LazyScreen(props) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const [state, setState] = useState({ View: loaded, hasFailed: false });
    useEffect(() => {
      if (state.View || state.hasFailed) return;
      load().then(
        (module) => {
          loaded = module[exportName];
          setState({ View: loaded });
        },
        () => setState({ hasFailed: true }),
      );
    }, [state]);

    if (state.View) return <state.View {...props} />;
    return (
      <Screen title={t('common.appName')}>
        {state.hasFailed ? (
          <FailedState error={NOT_LOADED} onRetry={() => setState({})} />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        )}
      </Screen>
    );
  };
}
