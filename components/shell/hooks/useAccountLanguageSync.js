import { useEffect } from 'react';
import { updateAccount } from '../../../services/api/accountApi.js';
import { useSession, useSessionManager } from '../../../services/auth/hooks.js';
import { usePreferences } from '../../../services/preferences/hooks.js';
import { useSyncStatus } from '../../../services/records/hooks.js';

/** Sends a chosen language to the server, which writes the member's mail in it. It tries again on each reconnect. */
export function useAccountLanguageSync() {
  const { saveAccount } = useSessionManager();
  const { member, httpClient } = useSession();
  const { chosenLanguage } = usePreferences();
  const { isOnline } = useSyncStatus();

  useEffect(() => {
    if (!isOnline || !chosenLanguage || chosenLanguage === member.language) return;
    updateAccount(httpClient, { language: chosenLanguage })
      .then(saveAccount)
      .catch((error) => console.info(`The account language was not updated: ${error.message}`));
  }, [isOnline, chosenLanguage, member.language, httpClient, saveAccount]);
}
