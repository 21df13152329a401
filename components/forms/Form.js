import { createContext } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EnterKeyContext } from '../ui/focus.js';
import { Banner, Button, Screen, Skeleton, useIsDesktop } from '../ui/index.js';

export const MountedInputsContext = createContext(null);

/** Provides `form` to the bound inputs below it. It adds no layout. On a desktop, Enter calls `onEnter`. */
export function Form({ form, onEnter = form.submit, children }) {
  const isDesktop = useIsDesktop();
  return (
    <FormProvider {...form}>
      <MountedInputsContext value={form.mountedInputs}>
        <EnterKeyContext value={isDesktop ? onEnter : null}>{children}</EnterKeyContext>
      </MountedInputsContext>
    </FormProvider>
  );
}

export function DraftNotice({ form }) {
  const { t } = useTranslation();
  if (form.draftError) return <Banner tone="warning" message={t('form.draftFailed')} />;
  if (!form.hasRestoredDraft) return null;
  return (
    <Banner
      icon="history"
      title={t('form.draftRestored')}
      action={{ label: t('form.discardDraft'), onPress: form.discardDraft }}
    />
  );
}

/** The failures that belong to no input. In a row of buttons, it takes a line of its own. */
export function FormError({ form }) {
  return form.formError ? <Banner tone="danger" message={form.formError} style={{ width: '100%' }} /> : null;
}

/** The submit button, under the FormError. */
export function SubmitButton({ form, label, disabled = false, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <>
      <FormError form={form} />
      <Button
        label={label ?? t('actions.save')}
        loading={form.isSubmitting}
        disabled={disabled || !form.isReady}
        onPress={form.submit}
        {...buttonProps}
      />
    </>
  );
}

/** A Screen with Save fixed at the bottom; `footer` goes below it. The inputs mount once the draft has loaded. */
export function FormScreen({ form, submitLabel, footer, children, ...screenProps }) {
  return (
    <Form form={form}>
      <Screen
        {...screenProps}
        footer={
          <>
            <SubmitButton form={form} label={submitLabel} />
            {footer}
          </>
        }
      >
        <DraftNotice form={form} />
        {form.isReady ? children : <Skeleton />}
      </Screen>
    </Form>
  );
}
