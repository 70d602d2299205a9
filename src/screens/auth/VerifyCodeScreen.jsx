import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Notice, Screen} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSnackbar} from '../../hooks/useSnackbar';
import {translateError} from '../../i18n/translateError';
import {useAdapters, useApplication} from '../../providers/ApplicationProvider';
import {AuthHeading} from './AuthHeading';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {ResendCodeButton} from './ResendCodeButton';

export function VerifyCodeScreen({navigation, route}) {
  const {email} = route.params;
  const {t, i18n} = useTranslation('auth');
  const {clock} = useAdapters();
  const application = useApplication();
  const showSnackbar = useSnackbar();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [sentAtMs, setSentAtMs] = useState(() => clock.getTime());

  function showError(failure) {
    setError(failure);
    // After a network failure the same code can be submitted again.
    if (failure.field === 'code') {
      setCode('');
    }
  }

  async function verifyCode(enteredCode) {
    setError(null);
    await application.verifyCode(email, enteredCode);
  }

  async function resendCode() {
    setError(null);
    await application.requestCode(email, i18n.language);
    setCode('');
    setSentAtMs(clock.getTime());
    showSnackbar(t('verifyCode.resent'));
  }

  const verification = useAsyncAction(verifyCode, {onError: showError});
  const resending = useAsyncAction(resendCode, {onError: showError});

  function changeCode(enteredCode) {
    setCode(enteredCode);
    if (enteredCode.length === CODE_LENGTH) {
      verification.run(enteredCode);
    }
  }

  return (
    <Screen
      background="card"
      footer={
        <Button
          label={t('verifyCode.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isRunning}
          onPress={() => verification.run(code)}
        />
      }>
      <AuthHeading
        title={t('verifyCode.title')}
        message={t('verifyCode.message')}
        email={email}
      />
      <CodeInput
        value={code}
        onChange={changeCode}
        hasError={error?.field === 'code' && code === ''}
      />
      {error && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={translateError(error)}
        />
      )}
      <View>
        <ResendCodeButton
          sentAtMs={sentAtMs}
          isLoading={resending.isRunning}
          onPress={resending.run}
        />
        <Button
          variant="text"
          isCompact
          label={t('useDifferentEmail')}
          onPress={navigation.goBack}
        />
      </View>
    </Screen>
  );
}
