import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createLocalProjection } from '@zafral/domain/geometry/projection.js';
import { createRecord } from '@zafral/domain/mutations/changes.js';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice.js';
import { renderWithProviders } from '../../../test/app/renderWithProviders.js';
import { DateInput } from '../../ui/index.js';
import { FieldEditorScreen } from '../ui/FieldEditorScreen.js';

const [farmId, plotId, fieldId] = [randomUUID(), randomUUID(), randomUUID()];
const { toPosition } = createLocalProjection([-69.2, 9.55]);
const boundary = [
  [0, 0],
  [100, 0],
  [100, 100],
  [0, 100],
].map(toPosition);
const changes = [
  createRecord('farm', { id: farmId, name: 'River farm', centerLng: -69.2, centerLat: 9.55 }),
  createRecord('plot', { id: plotId, farmId, name: 'North' }),
  createRecord('field', {
    id: fieldId,
    plotId,
    name: 'T-1',
    boundary,
    variety: 'V99-236',
    rowSpacingM: 1.5,
    plantingDate: '2022-03-01',
    lastCutDate: '2024-03-01',
    ratoon: 2,
  }),
];

async function layOutMap() {
  const drawing = await screen.findByTestId('map-drawing', { includeHiddenElements: true });
  act(() => drawing.props.onLayout({ nativeEvent: { layout: { width: 360, height: 480 } } }));
}

test('the GPS walk is disabled with a reason when location is denied', async () => {
  const device = createFakeDevice();
  device.location.setPermission('denied');
  await renderWithProviders(<FieldEditorScreen plotId={plotId} />, { changes, device });
  fireEvent.press(await screen.findByRole('switch', { name: 'GPS walk' }));
  expect(screen.getByText(/may not use your location/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start walking' })).toBeDisabled();
});

test('a walk adds a vertex per fix until it is stopped', async () => {
  const { device } = await renderWithProviders(<FieldEditorScreen plotId={plotId} />, { changes });
  const emitFix = ([lng, lat]) => act(async () => device.location.emitFix({ lng, lat }));
  await layOutMap();
  fireEvent.press(screen.getByRole('switch', { name: 'GPS walk' }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Start walking' })));
  for (const position of boundary) await emitFix(position);
  fireEvent.press(screen.getByRole('button', { name: 'Stop walking' }));
  await emitFix(toPosition([-50, 50]));
  expect(screen.getByTestId('boundary-summary')).toHaveTextContent(/1\.00\sha4 points/);
});

test('a new cut date proposes the next ratoon, and a corrected one does not', async () => {
  await renderWithProviders(<FieldEditorScreen fieldId={fieldId} />, { changes });
  fireEvent.press(await screen.findByRole('radio', { name: 'Details' }));
  const setCutDate = (date) => act(async () => screen.UNSAFE_getAllByType(DateInput)[1].props.onChange(date));

  await setCutDate('2025-03-01');
  expect(screen.getByLabelText('Ratoon')).toHaveDisplayValue('3');
  await setCutDate('2024-03-05');
  expect(screen.getByLabelText('Ratoon')).toHaveDisplayValue('2');

  await act(async () => fireEvent.changeText(screen.getByLabelText('Ratoon'), '5'));
  await setCutDate('2025-03-01');
  expect(screen.getByLabelText('Ratoon')).toHaveDisplayValue('5');
});

test('a technician gets no form', async () => {
  await renderWithProviders(<FieldEditorScreen fieldId={fieldId} />, { changes, role: 'technician' });
  expect(screen.getByText('Only an owner can do this')).toBeOnTheScreen();
});
