import { requestCode } from '../../../services/api/accountApi.js';
import { useSessionManager } from '../../../services/auth/hooks.js';
import { usePreferences } from '../../../services/preferences/hooks.js';

/** Returns `sendCode(email)`, which mails a one-time code in the app's language. */
export function useCodeSender() {
  const { anonymousClient } = useSessionManager();
  const { language } = usePreferences();
  return (email) => requestCode(anonymousClient, { email, language });
}
