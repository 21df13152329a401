import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { THEME_PREFERENCES } from '../../../services/preferences/createPreferencesStore.js';
import { usePreferences } from '../../../services/preferences/hooks.js';
import { LANGUAGE_OPTIONS } from '../../../services/preferences/selectLanguage.js';
import { useSyncStatus } from '../../../services/records/hooks.js';
import { Card, Column, ListGroup, ListRow, Section, SegmentedControl } from '../../ui/index.js';

export function DeviceSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'device' });
  const { language, setLanguage, themePreference, setThemePreference } = usePreferences();
  const { unsyncedCount: count } = useSyncStatus();
  const themeOptions = THEME_PREFERENCES.map((value) => ({ value, label: t(`themes.${value}`) }));
  return (
    <Section title={t('title')}>
      <Card>
        <Column gap="lg">
          <SegmentedControl label={t('language')} options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
          <SegmentedControl
            label={t('theme')}
            options={themeOptions}
            value={themePreference}
            onChange={setThemePreference}
          />
        </Column>
      </Card>
      <ListGroup>
        <ListRow
          icon="sync"
          tone={count > 0 ? 'warning' : undefined}
          title={t('sync')}
          subtitle={count > 0 ? t('unsynced', { count }) : t('synced')}
          onPress={() => router.push('/sync')}
        />
      </ListGroup>
    </Section>
  );
}
