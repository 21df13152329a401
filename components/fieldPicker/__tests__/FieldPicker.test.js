import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice.js';
import { renderWithProviders } from '../../../test/app/renderWithProviders.js';
import { FARM_CHANGES, FIELDS, pressControl } from '../../inspections/__tests__/support/fixtures.js';
import { FieldPicker } from '../index.js';

async function openPicker(props, device) {
  await renderWithProviders(<FieldPicker {...props} />, { changes: FARM_CHANGES, device });
  await pressControl(/^Fields?: /);
}

function expectRows(patterns) {
  const rows = screen.getAllByRole('radio');
  expect(rows).toHaveLength(patterns.length);
  patterns.forEach((pattern, index) => expect(rows[index]).toHaveTextContent(pattern));
}

test('without a fix, fields are ordered by plot and by number', async () => {
  await openPicker({});
  expectRows([/\b2Norte/, /12Norte/, /CañaveralSur/]);
});

test('a list of few fields is searchable too', async () => {
  await openPicker({});
  fireEvent.changeText(screen.getByLabelText('Search'), 'canaveral');
  expectRows([/CañaveralSur/]);
});

test('with a fix, the allowed fields are ordered by distance', async () => {
  const device = createFakeDevice();
  device.location.emitFix(FIELDS[2].center);
  await openPicker({ fieldIds: [FIELDS[0].id, FIELDS[2].id] }, device);
  expectRows([/CañaveralYou are here/, /\b125\d\d\sm/]);
});

test('a plot chip adds all of its fields to the selection', async () => {
  const onChange = jest.fn();
  await openPicker({ isMultiple: true, value: [FIELDS[2].id], onChange });
  expect(screen.getByRole('checkbox', { name: 'Whole plot: Sur' })).toBeChecked();
  await pressControl('Whole plot: Norte', 'checkbox');
  expect(onChange).toHaveBeenCalledWith([FIELDS[2].id, FIELDS[1].id, FIELDS[0].id]);
});
