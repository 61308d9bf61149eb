import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import { prepareQrReader } from '../../services/qrReader';
import { Notice } from '../Notice';
import { themedStyles } from '../themes/theme';
import { showMessage } from '../Toasts';

const QR_ONLY = { barcodeTypes: ['qr'] };

function useCameraAccess() {
  const { t } = useTranslation();
  const [permission, ask, recheck] = useCameraPermissions();
  const isUnasked = permission?.status === 'undetermined';
  useEffect(() => {
    if (isUnasked) ask();
  }, [isUnasked, ask]);
  // It may be allowed in Settings, and no event says so.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (appState) => appState === 'active' && recheck());
    return () => watch.remove();
  }, [recheck]);

  async function turnOn() {
    if (!permission.canAskAgain) await Linking.openSettings();
    // A browser that has been refused neither asks again nor opens its settings.
    else if (!(await ask()).granted) showMessage(t('scan.allowInSettings'), { icon: 'camera-off-outline' });
  }
  return { permission, turnOn };
}

function Viewfinder({ onQr }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [reader, setReader] = useState('loading');
  useEffect(() => {
    if (reader === 'loading')
      prepareQrReader().then(
        () => setReader('ready'),
        () => setReader('failed'),
      );
  }, [reader]);

  if (reader === 'failed') {
    return (
      <Notice
        icon="camera-off-outline"
        message={t('scan.cameraFailed')}
        actionLabel={t('common.retry')}
        onAction={() => setReader('loading')}
      />
    );
  }
  return (
    <View role="img" aria-label={t('scan.camera')} style={styles.finder}>
      {reader === 'ready' && (
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onQr(data)}
          onMountError={() => setReader('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.target} />
    </View>
  );
}

/** Calls `onQr(text)` again and again while a QR is in sight. The camera runs only while its tab shows. */
export function QrCamera({ onQr }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { permission, turnOn } = useCameraAccess();
  if (!permission || !isFocused) return null;
  if (permission.granted) return <Viewfinder onQr={onQr} />;
  return (
    <Notice
      icon="camera-off-outline"
      message={t('scan.cameraOff')}
      actionLabel={t('scan.turnOn')}
      onAction={turnOn}
    />
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  finder: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
  target: {
    height: '72%',
    aspectRatio: 1,
    borderRadius: radius.panel,
    borderWidth: space.xs,
    borderColor: colors.primary,
  },
}));
