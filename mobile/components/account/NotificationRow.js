import { useTranslation } from 'react-i18next';
import { Linking, Platform, Switch } from 'react-native';
import { useSelector } from 'react-redux';
import { useChangeSettingsMutation } from '../../redux/api/me';
import { selectArePushesBlocked } from '../../redux/slices/pushes.slice';
import { selectWantsPushes } from '../../redux/slices/session.slice';
import { IconRow } from '../IconRow';
import { Notice } from '../Notice';
import { themedStyles, useTheme } from '../themes/theme';
import { showError } from '../Toasts';

export function NotificationRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const wantsPushes = useSelector(selectWantsPushes);
  const isBlocked = useSelector(selectArePushesBlocked);
  const [changeSettings, { isLoading, originalArgs }] = useChangeSettingsMutation();

  const toggle = (
    <Switch
      aria-label={t('profile.notifications')}
      value={isLoading ? originalArgs.notifyEnabled : wantsPushes}
      onValueChange={(notifyEnabled) => changeSettings({ notifyEnabled }).unwrap().catch(showError)}
      trackColor={{ false: colors.muted, true: colors.primary }}
      thumbColor={colors.white}
      {...Platform.select({ web: { activeThumbColor: colors.white, style: styles.webSwitch } })}
    />
  );
  return (
    <>
      <IconRow
        icon="bell-outline"
        label={t('profile.notifications')}
        detail={t('profile.notificationsDetail')}
        trailing={toggle}
      />
      {wantsPushes && isBlocked && (
        <Notice
          icon="bell-off-outline"
          message={t('profile.notificationsBlocked')}
          actionLabel={t('profile.settings')}
          onAction={() => Linking.openSettings()}
          style={styles.notice}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  webSwitch: { height: space.xl + space.xs },
  notice: { marginTop: space.sm },
}));
