import { MAX_FILE_MEGABYTES } from '@zafral/domain/imports/limits.js';
import { useTranslation } from 'react-i18next';
import { Button, Column, ListGroup, ListRow, Text } from '../../ui/index.js';
import { StepScreen } from './StepScreen.js';

const TOPIC_ICONS = {
  fields: { map: 'map-outline', register: 'table-large', repeat: 'autorenew' },
  deliveries: { report: 'table-large', routing: 'truck-outline', repeat: 'scale-balance' },
};

export function FileStep({ flow }) {
  const { t } = useTranslation('imports');
  const { kind, file, pickFile } = flow;
  const footer = (
    <Button icon="file-upload-outline" label={t(file ? 'chooseAnother' : 'chooseFile')} onPress={pickFile} />
  );
  return (
    <StepScreen flow={flow} step="file" footer={footer}>
      <Column gap="xs">
        <Text variant="title" headingLevel={2}>
          {t(`${kind}.headline`)}
        </Text>
        <Text color="muted">{t('reviewFirst')}</Text>
      </Column>
      <ListGroup>
        {Object.entries(TOPIC_ICONS[kind]).map(([topic, icon]) => (
          <ListRow key={topic} icon={icon} title={t(`${kind}.${topic}.title`)} subtitle={t(`${kind}.${topic}.text`)} />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted" align="center">
        {t('requirements', { maximum: MAX_FILE_MEGABYTES })}
      </Text>
    </StepScreen>
  );
}
