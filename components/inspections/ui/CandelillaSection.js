import { toErrorDetails } from '@zafral/domain/errors.js';
import { candelillaSchema } from '@zafral/domain/records/types/monitoring.js';
import { useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { FormStepper } from '../../forms/index.js';
import { Row } from '../../ui/index.js';
import { toCandelillaInput } from '../formValues.js';
import { CandelillaResult } from './CandelillaResult.js';
import { OptionalSection } from './OptionalSection.js';
import { FormScaleInput } from './ScaleInput.js';

const SPITTLE_INPUT = 'candelilla.stemsWithSpittle';

/** The figures appear as soon as the counts are valid, before a damage grade is chosen. */
function useLiveSample() {
  const values = useWatch({ name: 'candelilla' });
  const { data, error } = candelillaSchema.safeParse({
    ...toCandelillaInput(values),
    damageGrade: values.damageGrade ?? 1,
  });
  const excessError = error && toErrorDetails(error).find(({ code }) => code === 'spittle_exceeds_sample');
  return { sample: data ?? null, excessError };
}

export function CandelillaSection() {
  const { t } = useTranslation('inspections');
  const getErrorMessage = useErrorMessage();
  const { getFieldState, trigger } = useFormContext();
  const { sample, excessError } = useLiveSample();
  const [wasOpenedByUser, setWasOpenedByUser] = useState(false);
  const spittleRef = useRef(null);
  const nymphsRef = useRef(null);

  const revalidateSpittle = () => getFieldState(SPITTLE_INPUT).invalid && trigger(SPITTLE_INPUT);
  const advanceProps = { enterKeyHint: 'next', submitBehavior: 'submit', style: styles.count };

  return (
    <OptionalSection section="candelilla" name="hasCandelilla" onOpen={() => setWasOpenedByUser(true)}>
      <Row wrap gap="md" align="flex-start">
        <FormStepper
          name="candelilla.stemsSampled"
          label={t('candelilla.stemsSampled')}
          step={10}
          autoFocus={wasOpenedByUser}
          onChange={revalidateSpittle}
          onSubmitEditing={() => spittleRef.current.focus()}
          {...advanceProps}
        />
        <FormStepper
          ref={spittleRef}
          name={SPITTLE_INPUT}
          label={t('candelilla.stemsWithSpittle')}
          error={excessError && getErrorMessage(excessError)}
          onSubmitEditing={() => nymphsRef.current.focus()}
          {...advanceProps}
        />
        <FormStepper
          ref={nymphsRef}
          name="candelilla.nymphs"
          label={t('candelilla.nymphs')}
          placeholder="0"
          style={styles.count}
        />
      </Row>
      <CandelillaResult sample={sample} />
      <FormScaleInput name="candelilla.damageGrade" label={t('candelilla.damageGrade')} scale="damageGrade" />
      <FormStepper optional name="candelilla.adultsPerTrap" label={t('candelilla.adultsPerTrap')} />
    </OptionalSection>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, flexShrink: 1, flexBasis: 190 } });
