import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRuleError } from '@zafral/domain/errors.js';
import { AppState } from 'react-native';
import { z } from 'zod';
import errors from '../../../locales/en/errors.js';
import { renderWithProviders } from '../../../test/app/renderWithProviders.js';
import { FormNumberInput, FormScreen, FormTextField, SUBMIT_CANCELLED, useDraftForm } from '../index.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DRAFT_KEY = 'sample';
const schema = z.object({ name: z.string().min(1), rowSpacingM: z.number().max(2.5) });

function SampleForm(options) {
  const form = useDraftForm({ draftKey: DRAFT_KEY, schema, defaultValues: { name: '', rowSpacingM: 1.4 }, ...options });
  return (
    <FormScreen form={form} title="Sample">
      <FormTextField name="name" label="Name" />
      <FormNumberInput name="rowSpacingM" label="Row spacing" max={2.5} />
    </FormScreen>
  );
}

const typeText = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const remountForm = (options) => act(async () => screen.rerender(<SampleForm key="remounted" {...options} />));

async function renderFilledForm(options) {
  const services = await renderWithProviders(<SampleForm {...options} />);
  await typeText('Name', 'North');
  return services;
}

test('submits parsed values once on a double tap, and leaves no draft', async () => {
  const [onSubmit, onSaved] = [jest.fn(async () => 'result'), jest.fn()];
  const { store } = await renderFilledForm({ onSubmit, onSaved });
  await typeText('Row spacing', '1,5');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(onSubmit.mock.calls.map(([values]) => values)).toEqual([{ name: 'North', rowSpacingM: 1.5 }]);
  expect(onSaved.mock.lastCall[0]).toBe('result');
  await remountForm();
  expect(await store.drafts.get(DRAFT_KEY)).toBeNull();
});

test('shows a schema error beside its input until it is corrected', async () => {
  const onSubmit = jest.fn();
  await renderWithProviders(<SampleForm onSubmit={onSubmit} />);
  await pressButton('Save');
  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', errors.required);
  await typeText('Name', 'North');
  expect(screen.queryByText(errors.required)).toBeNull();
});

test('shows a thrown rule error beside its input', async () => {
  await renderFilledForm({
    onSubmit: () => Promise.reject(createRuleError('duplicate_ticket', 'name', 'Duplicate', { ticket: '07' })),
  });
  await pressButton('Save');
  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', expect.stringContaining('Ticket 07'));
});

test('a full disk shows a banner and keeps the values', async () => {
  const onSaved = jest.fn();
  await renderFilledForm({ onSubmit: () => Promise.reject(new Error('database or disk is full')), onSaved });
  await pressButton('Save');
  expect(screen.getByText(/no space left/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('North')).toBeOnTheScreen();
  expect(onSaved).not.toHaveBeenCalled();
});

test('writes the draft when the app goes to the background', async () => {
  AppState.addEventListener.mockClear();
  const { store } = await renderFilledForm();
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect((await store.drafts.get(DRAFT_KEY)).values.name).toBe('North');
});

test('a restored edit draft submits against the version that it was opened on', async () => {
  const onSubmit = jest.fn();
  await renderFilledForm({ record: { version: 'first' } });
  await remountForm({ record: { version: 'second' }, onSubmit });
  expect(screen.getByText('Draft restored')).toBeOnTheScreen();
  await pressButton('Save');
  expect(onSubmit).toHaveBeenCalledWith({ name: 'North', rowSpacingM: 1.4 }, { openedRecord: { version: 'first' } });
});

test('a cancelled submit keeps the draft, and discarding removes it', async () => {
  const { store } = await renderFilledForm({ onSubmit: () => SUBMIT_CANCELLED });
  await pressButton('Save');
  await remountForm();
  await pressButton('Discard draft');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(await store.drafts.get(DRAFT_KEY)).toBeNull();
});
