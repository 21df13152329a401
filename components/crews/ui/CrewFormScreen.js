import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../forms/index.js';
import { CatalogFormScreen } from '../../resources/ui/CatalogFormScreen.js';

const schema = RECORD_TYPES.crew.schema.omit({ isArchived: true });

export function CrewFormScreen({ crewId }) {
  const { t } = useTranslation('resources');
  return (
    <CatalogFormScreen
      opensCreatedRecord
      typeName="crew"
      recordId={crewId}
      schema={schema}
      blankValues={{ leaderName: '' }}
    >
      <FormTextField optional name="leaderName" label={t('crew.leader')} autoCapitalize="words" autoCorrect={false} />
    </CatalogFormScreen>
  );
}
