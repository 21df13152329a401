import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { Banner, Button } from '../../ui/index.js';
import { useCodeSender } from '../hooks/useCodeSender.js';

/** Reports inline, since a sheet would cover a toast. */
export function ResendCodeButton({ email }) {
  const { t } = useTranslation('auth');
  const sendCode = useCodeSender();
  const getErrorMessage = useErrorMessage();
  const [{ isSending, isSent, error }, setOutcome] = useState({});

  function resendCode() {
    setOutcome({ isSending: true });
    sendCode(email).then(
      () => setOutcome({ isSent: true }),
      (sendError) => setOutcome({ error: sendError }),
    );
  }

  return (
    <>
      {isSent && <Banner tone="success" message={t('code.resent')} />}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button variant="ghost" label={t('code.resend')} loading={isSending} onPress={resendCode} />
    </>
  );
}
