import { EMPTY_INPUT_LINE } from '@zafral/domain/tasks/taskForm.js';
import { router } from 'expo-router';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecords } from '../../../services/records/hooks.js';
import { Banner, Button, Section } from '../../ui/index.js';
import { InputLine } from './InputLine.js';

/** The `inputs` array of the task form. `scope` is described in useInputLine. */
export function InputLines({ scope }) {
  const { t } = useTranslation('tasks');
  const { fields: lines, append, remove } = useFieldArray({ name: 'inputs' });
  const hasProducts = useRecords('product', { isArchived: false }).length > 0;
  const canCreateProduct = useCanWrite('product', 'create');

  return (
    <Section title={t('inputs.title')}>
      {lines.map(({ id }, index) => (
        <InputLine key={id} name={`inputs.${index}`} scope={scope} onRemove={() => remove(index)} />
      ))}
      {hasProducts ? (
        <Button
          variant="secondary"
          icon="plus"
          label={t('inputs.add')}
          onPress={() => append(EMPTY_INPUT_LINE, { shouldFocus: false })}
        />
      ) : (
        <Banner
          message={t(canCreateProduct ? 'inputs.noProducts' : 'inputs.noProductsForMember')}
          action={canCreateProduct && { label: t('inputs.addProduct'), onPress: () => router.push('/products/new') }}
        />
      )}
    </Section>
  );
}
