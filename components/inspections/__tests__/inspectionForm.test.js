import { act, screen } from '@testing-library/react-native';
import { createRecord } from '@zafral/domain/mutations/changes.js';
import { router } from 'expo-router';
import { FIELDS, pressControl, typeText } from './support/fixtures.js';
import { FORM_HREF, OPENED_AT, openForm } from './support/openForm.js';

const NO_POSITION = { lat: null, lng: null, accuracyM: null };

describe('position', () => {
  test('a request that never answers does not hold up the save', async () => {
    const { listRecords } = await openForm({
      prepareDevice: ({ location }) => (location.watch = () => new Promise(() => {})),
    });
    await pressControl('Save');
    expect(await listRecords('inspection')).toMatchObject([{ ...NO_POSITION, at: OPENED_AT, candelilla: null }]);
  });

  test('a denied permission is explained, and the inspection saves without coordinates', async () => {
    const { listRecords } = await openForm({
      prepareDevice: ({ location }) => location.setPermission('undetermined', 'denied'),
    });
    expect(await screen.findByText('No GPS')).toBeOnTheScreen();
    await pressControl('Save');
    expect(await listRecords('inspection')).toMatchObject([NO_POSITION]);
  });

  test('the fix from the previous field is not used', async () => {
    const { advanceTime, listRecords } = await openForm({
      prepareDevice: ({ location }) => location.emitFix(FIELDS[1].center),
    });
    expect(await screen.findByText(/The chosen field is .* away/)).toBeOnTheScreen();
    advanceTime(61_000);
    await pressControl('Save');
    expect(await listRecords('inspection')).toMatchObject([NO_POSITION]);
  });

  test('the field follows the GPS until the first entry', async () => {
    const { device, listRecords } = await openForm({ href: '/inspections/new' });
    await act(async () => device.location.emitFix(FIELDS[2].center));
    expect(await screen.findByText('You are in Cañaveral')).toBeOnTheScreen();
    await act(async () => device.location.emitFix(FIELDS[0].center));
    expect(screen.getByText('You are in field 12')).toBeOnTheScreen();
    await typeText('Notes', 'Lodged cane');
    await act(async () => device.location.emitFix(FIELDS[1].center));
    await pressControl('Save');
    expect(await listRecords('inspection')).toMatchObject([
      { fieldId: FIELDS[0].id, ...FIELDS[1].center, accuracyM: 5 },
    ]);
  });
});

test("Monday's draft, saved on Thursday, is dated Monday and keeps its findings", async () => {
  const { advanceTime, listRecords } = await openForm();
  await pressControl(/Water stress/);
  await pressControl(/^2: /, 'radio');
  await pressControl('Dry', 'radio');
  await pressControl(/Add a pest/);
  await pressControl(/Stem borer/, 'radio');
  await act(async () => router.replace('/settings'));
  advanceTime(3 * 86_400_000);
  await act(async () => router.push(FORM_HREF));

  expect(await screen.findByText('Irrigation priority: High')).toBeOnTheScreen();
  await pressControl('Save');
  expect(await listRecords('inspection')).toMatchObject([
    { at: OPENED_AT, waterStress: { priority: 'high' }, pests: [{ name: 'stem_borer', severity: 1 }] },
  ]);
});

test('a closed section is left out, whatever it holds', async () => {
  const { listRecords } = await openForm();
  await pressControl(/Candelilla/);
  await typeText('Stems sampled', 'many');
  await pressControl(/Candelilla/);
  await pressControl('Save');
  expect(await listRecords('inspection')).toMatchObject([{ candelilla: null }]);
});

test('a pick list offers earlier entries first, and stores a listed name as its key', async () => {
  const weeds = [{ species: 'Pasto león', coveragePct: 5, severity: 1 }];
  const { listRecords } = await openForm({
    changes: [createRecord('inspection', { fieldId: FIELDS[2].id, at: '2026-02-01T15:00:00Z', weeds })],
  });
  await pressControl(/Add a weed/);
  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^Pasto león/);
  await typeText('Search or type your own', 'coquito ');
  await pressControl(/Use “coquito”/, 'radio');
  await typeText('Coverage', '12,5');
  await pressControl('Save');
  const inspection = (await listRecords('inspection')).find(({ at }) => at === OPENED_AT);
  expect(inspection.weeds).toEqual([{ species: 'purple_nutsedge', coveragePct: 12.5, severity: 1 }]);
});
