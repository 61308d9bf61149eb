import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { OfflineTag } from '../../components/OfflineTag';
import { QrCamera } from '../../components/owner/QrCamera';
import { TillDialog } from '../../components/owner/TillDialog';
import { useTill } from '../../components/owner/useTill';
import { Screen } from '../../components/Screen';

export function Scan() {
  const { t } = useTranslation();
  const till = useTill();
  const [typed, setTyped] = useState('');
  const isChecking = till.step === 'checking';

  const checkTyped = () => {
    if (!typed.trim() || isChecking) return;
    Keyboard.dismiss();
    till.check(typed);
  };
  const next = () => {
    // A code that was not found may only need one letter put right.
    if (till.error?.key !== 'not_found' && !till.error?.isUnreachable) setTyped('');
    till.next();
  };

  return (
    <Screen isTab hasBack title={t('scan.title')} action={<OfflineTag />}>
      <QrCamera onQr={till.sawQr} />
      <Field
        isCode
        label={t('scan.typeCode')}
        hint={t('scan.typeCodeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={checkTyped}
      />
      <Button label={t('scan.check')} busy={isChecking} disabled={!typed.trim()} onPress={checkTyped} />
      {till.step !== 'ready' && !isChecking && <TillDialog till={till} onNext={next} />}
    </Screen>
  );
}
