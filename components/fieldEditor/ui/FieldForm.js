import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../../services/records/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { bindInput, DraftNotice, Form, SubmitButton } from '../../forms/index.js';
import {
  Button,
  Screen,
  ScrollArea,
  SegmentedControl,
  Skeleton,
  useHardwareBack,
  useIsDesktop,
} from '../../ui/index.js';
import { getFieldEditorBackHref, useFieldForm } from '../hooks/useFieldForm.js';
import { BoundaryEditor } from './BoundaryEditor.js';
import { FieldDetails } from './FieldDetails.js';

const STEPS = ['boundary', 'details'];
const FormBoundaryEditor = bindInput(BoundaryEditor);

/** The boundary and the details side by side on a desktop, and as two steps on a phone. Both stay mounted. */
export function FieldForm({ title, field, plot, farm }) {
  const { t } = useTranslation('map');
  const isDesktop = useIsDesktop();
  const [step, setStep] = useState('boundary');
  const farmFields = useRecords('field', { farmId: farm.id });
  const neighbors = useMemo(() => farmFields.filter(({ id }) => id !== field?.id), [farmFields, field?.id]);
  const form = useFieldForm({ field, plot, neighbors });
  const hasName = useWatch({ control: form.control, name: 'name', compute: Boolean });
  const getVisibility = (paneStep) => !isDesktop && step !== paneStep && styles.hidden;
  useHardwareBack(!isDesktop && step === 'details' && (() => setStep('boundary')));

  async function submitForm() {
    await form.submit();
    const invalidName = [...form.mountedInputs.keys()].find((name) => form.getFieldState(name).invalid);
    if (invalidName) setStep(form.getFieldState('geometry').invalid ? 'boundary' : 'details');
  }

  const footer =
    !isDesktop && step === 'boundary' && !hasName ? (
      <Button label={t('common:actions.continue')} onPress={() => setStep('details')} />
    ) : (
      <SubmitButton form={form} onPress={submitForm} style={isDesktop && styles.desktopSubmit} />
    );
  return (
    <Form form={form} onEnter={submitForm}>
      <Screen
        title={title}
        subtitle={`${farm.name} · ${plot.name}`}
        backHref={getFieldEditorBackHref({ field, plot })}
        scroll={false}
        width="full"
        footer={footer}
      >
        <View style={[styles.header, isDesktop && styles.desktopPanes]}>
          {!isDesktop && (
            <SegmentedControl
              aria-label={t('field.steps')}
              options={STEPS.map((value) => ({ value, label: t(`field.${value}`) }))}
              value={step}
              onChange={setStep}
            />
          )}
          <DraftNotice form={form} />
          {!form.isReady && <Skeleton />}
        </View>
        {form.isReady && (
          <View style={[styles.panes, isDesktop && styles.desktopPanes]}>
            <ScrollArea style={[styles.pane, getVisibility('boundary')]} contentStyle={styles.paneContent}>
              <FormBoundaryEditor
                name="geometry"
                onChange={form.flushDraft}
                farm={farm}
                plotId={plot.id}
                neighbors={neighbors}
                style={styles.editor}
              />
            </ScrollArea>
            <ScrollArea
              style={[isDesktop ? styles.sidePane : styles.pane, getVisibility('details')]}
              contentStyle={styles.paneContent}
            >
              <FieldDetails form={form} farm={farm} />
            </ScrollArea>
          </View>
        )}
      </Screen>
    </Form>
  );
}

const SIDE_PANE_WIDTH = 360;

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  sidePane: { flexGrow: 0, width: SIDE_PANE_WIDTH },
  paneContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  editor: { flexGrow: 1 },
  hidden: { display: 'none' },
  desktopSubmit: { marginLeft: 'auto', width: SIDE_PANE_WIDTH - 2 * spacing.lg },
  desktopPanes: { marginHorizontal: spacing.sm },
});
