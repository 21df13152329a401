import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord, useRecords } from '../../../services/records/hooks.js';
import { bindInput, FormScreen, FormSelect, FormTextField } from '../../forms/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { OwnerOnlyScreen } from '../../records/ui/OwnerOnlyScreen.js';
import { Button, Card, Section } from '../../ui/index.js';
import { useFarmForm } from '../hooks/useFarmForm.js';
import { useTimeZoneOptions } from '../hooks/useTimeZoneOptions.js';
import { CenterPicker } from './CenterPicker.js';

const FormCenterPicker = bindInput(CenterPicker);

function FarmForm({ title, farm }) {
  const { t } = useTranslation('map');
  const { form, deleteFarm } = useFarmForm(farm);
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  const timeZoneOptions = useTimeZoneOptions(timeZone);
  const fields = useRecords('field', { farmId: farm?.id });
  return (
    <FormScreen form={form} title={title} backHref={farm ? `/farms/${farm.id}/plots` : '/'}>
      <Card>
        <FormTextField name="name" label={t('farm.name')} autoCapitalize="words" />
      </Card>
      <Section title={t('farm.center')} description={t('farm.centerDescription')}>
        <Card>
          <FormCenterPicker name="center" fields={fields} timeZone={timeZone} />
        </Card>
      </Section>
      <Card>
        <FormSelect
          name="timeZone"
          label={t('farm.timeZone')}
          hint={t('farm.timeZoneHint')}
          options={timeZoneOptions}
        />
      </Card>
      {farm && <Button variant="dangerGhost" icon="trash-can-outline" label={t('farm.delete')} onPress={deleteFarm} />}
    </FormScreen>
  );
}

/** Edits the farm `farmId`, or without it creates one. */
export function FarmEditorScreen({ farmId }) {
  const { t } = useTranslation('map');
  const farm = useRecord('farm', farmId);
  const canWrite = useCanWrite('farm', farmId ? 'update' : 'create');
  const title = t(farmId ? 'farm.editTitle' : 'farm.newTitle');

  if (!canWrite) return <OwnerOnlyScreen title={title} />;
  if (farmId && !farm) return <MissingRecordScreen typeName="farm" />;
  return <FarmForm key={farmId} title={title} farm={farm} />;
}
