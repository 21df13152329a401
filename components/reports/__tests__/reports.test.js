import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRecord } from '@zafral/domain/mutations/changes.js';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice.js';
import { createSampleChanges, createSampleValues } from '../../../server/test/support/sampleRecords.js';
import { renderWithProviders } from '../../../test/app/renderWithProviders.js';
import { InspectionScreen } from '../../inspections/ui/InspectionScreen.js';
import { DaySummaryScreen } from '../ui/DaySummaryScreen.js';

const TYPE_NAMES = [
  'farm',
  'plot',
  'field',
  'crew',
  'machine',
  'task',
  'inspection',
  'photo',
  'progressEntry',
  'machineLog',
];
// 21:00 on 10 March in the farm's zone.
const NOW = Date.parse('2024-03-11T01:00:00Z');

const { ids, changes } = createSampleChanges(TYPE_NAMES);
const createSample = (typeName, values) =>
  createRecord(typeName, { id: crypto.randomUUID(), ...createSampleValues(typeName, ids), ...values });

async function shareFrom(ui, buttonName, options) {
  const device = createFakeDevice({ clock: { now: () => NOW } });
  await renderWithProviders(ui, { changes, device, ...options });
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  await waitFor(() => expect(device.sharing.sharedItems).toHaveLength(1));
  await screen.findByRole('button', { name: buttonName, busy: false });
  return device.sharing.sharedItems[0];
}

test('an inspection report has every finding, and says that a photo is not on the device', async () => {
  const { html, fileStem } = await shareFrom(<InspectionScreen inspectionId={ids.inspection} />, 'Create PDF');
  expect(fileStem).toBe('inspection-field-0-2024-03-04');
  for (const text of [
    '24%',
    'Pest high',
    'Irrigation priority: High',
    'Coverage 12.5%',
    'Diatraea',
    'This photo was not on',
  ]) {
    expect(html).toContain(text);
  }
  expect(screen.getByText('The PDF lacks 1 photo. Connect and create it again.')).toBeOnTheScreen();
});

test("the day's summary covers the farm's day, in the user's language", async () => {
  const dayChanges = [
    createSample('inspection', {
      at: '2024-03-11T00:30:00Z',
      weeds: [],
      diseases: [],
      waterStress: null,
      notes: 'a\nb',
    }),
    createSample('inspection', { at: '2024-03-10T03:59:00Z' }),
    ...Array.from({ length: 27 }, () => createSample('yieldEstimate', { date: '2024-03-10' })),
  ];
  const options = { language: 'es', changes: [...changes, ...dayChanges] };
  const text = await shareFrom(<DaySummaryScreen farmId={ids.farm} />, 'Compartir', options);
  expect(text.replaceAll('\u00a0', ' ').split('\n\n')).toEqual([
    'Farm 0\nResumen del 10 mar 2024',
    'LABORES · 1,50 ha\n• Field 0 (Plot 0): Task 0 · 1,50 ha · Crew 0',
    'MONITOREOS · 1\n• Field 0 (Plot 0): PLAGA ALTA · Candelilla 24% · Diatraea · a b',
    `ESTIMADOS · 27\n${'• Field 0 (Plot 0): 1049,28 t · 96 t/ha\n'.repeat(25)}• y 2 más`,
    'MÁQUINAS · 8 h\n• Tractor 0: 8 h',
  ]);
});
