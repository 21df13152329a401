import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Screen, Section, Text } from '../../ui/index.js';

// By section, the icon of each topic.
const SECTIONS = {
  collected: {
    account: 'account-outline',
    position: 'crosshairs-gps',
    photos: 'camera-outline',
    records: 'sprout-outline',
    device: 'cellphone',
  },
  handling: { transit: 'lock-outline', deletion: 'delete-outline' },
};

export function PrivacyScreen() {
  const { t } = useTranslation('privacy');
  return (
    <Screen title={t('title')} backHref="/settings">
      <Text>{t('introduction')}</Text>
      {Object.entries(SECTIONS).map(([sectionName, iconsByTopic]) => (
        <Section key={sectionName} title={t(`sections.${sectionName}`)}>
          <ListGroup>
            {Object.entries(iconsByTopic).map(([topic, icon]) => (
              <ListRow
                key={topic}
                icon={icon}
                title={t(`topics.${topic}.title`)}
                subtitle={t(`topics.${topic}.text`)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
