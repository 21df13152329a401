import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '../../ui/index.js';
import { AccountDeletionSheet } from './AccountDeletionSheet.js';

export function PrivacySection() {
  const { t } = useTranslation('privacy');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title={t('title')}>
      <ListGroup>
        <ListRow icon="shield-lock-outline" title={t('sections.collected')} onPress={() => router.push('/privacy')} />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={t('deletion.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && <AccountDeletionSheet onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
