import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_LIFETIME } from '../../../rules/signIn.js';
import { MINUTE } from '../../../rules/time.js';
import { errorText } from '../../config/errorText';
import { useMailCodeMutation, useSignInWithCodeMutation } from '../../redux/api/auth';
import { useAboutQuery } from '../../redux/api/places';
import { selectIsDemo } from '../../redux/slices/server.slice';
import { Button } from '../Button';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { showError, showMessage } from '../Toasts';

const CODE_FACTS = { digits: SIGN_IN_CODE_DIGITS, minutes: SIGN_IN_CODE_LIFETIME / MINUTE };

/** The server checks each form's one field, so any field that it names is that one. */
const problemText = (error, ifInvalid) => error && (error.fields ? ifInvalid : errorText(error));

function Intro({ title, text }) {
  const { t } = useTranslation();
  useAboutQuery();
  const isDemo = useSelector(selectIsDemo);
  return (
    <>
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text variant="small" color="muted">
          {text}
        </Text>
      </View>
      {isDemo && <Notice tone="neutral" icon="console" message={t('signIn.demo')} />}
    </>
  );
}

export function AddressStep({ email, onChangeEmail, onSent }) {
  const { t } = useTranslation();
  const [mailCode, { error, isLoading }] = useMailCodeMutation();
  async function send() {
    if (!isLoading && !(await mailCode(email)).error) onSent();
  }
  return (
    <>
      <Intro title={t('signIn.welcome')} text={t('signIn.why')} />
      <Field
        label={t('signIn.email')}
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={send}
        error={problemText(error, t('signIn.badEmail'))}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('signIn.send')} busy={isLoading} onPress={send} />
    </>
  );
}

export function CodeStep({ email, onBack }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [signIn, attempt] = useSignInWithCodeMutation();
  const [mailCode, mailing] = useMailCodeMutation();
  const submit = () => attempt.isLoading || signIn({ email, code });

  async function sendAgain() {
    const { error } = await mailCode(email);
    if (error) return showError(error);
    setCode('');
    attempt.reset();
    return showMessage(t('signIn.sentAgain'));
  }

  return (
    <>
      <Intro title={t('signIn.checkMail')} text={t('signIn.sent', { email: email.trim(), ...CODE_FACTS })} />
      <Field
        isCode
        label={t('signIn.code')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        error={problemText(attempt.error, t('signIn.badCode', CODE_FACTS))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button label={t('signIn.title')} busy={attempt.isLoading} onPress={submit} />
      <View>
        <Button kind="plain" label={t('signIn.sendAgain')} busy={mailing.isLoading} onPress={sendAgain} />
        <Button kind="plain" label={t('signIn.otherAddress')} onPress={onBack} />
      </View>
    </>
  );
}
