import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { createSampleChanges, createSampleValues } from '../../../server/test/support/sampleRecords.js';
import { renderApp } from '../../../test/app/renderApp.js';
import { renderWithProviders } from '../../../test/app/renderWithProviders.js';
import { SyncBar } from '../ui/SyncBar.js';

const { ids, changes } = createSampleChanges(['farm', 'plot', 'field', 'harvestFront', 'delivery']);

const pressControl = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));

const rejectCreation = (store, typeName, values, detail) =>
  act(async () => {
    const [record] = await store.save([createRecord(typeName, values)]);
    await store.sync.rejectEntry(record.version, { code: detail.code, message: 'Rejected', details: [detail] });
  });

test('the bar is hidden when all is synced, and shows the pending count offline', async () => {
  const { store, syncEngine } = await renderWithProviders(<SyncBar />);
  await act(async () => syncEngine.state.setState({ isOnline: true }));
  expect(screen.queryByRole('link')).toBeNull();
  await act(async () => {
    syncEngine.setConnected(false);
    await store.save([createRecord('crew', { name: 'Crew 1' })]);
  });
  expect(screen.getByRole('link', { name: 'You are offline. 1 change pending' })).toBeOnTheScreen();
});

test('a duplicate ticket shows both deliveries', async () => {
  const { store } = await renderApp('/sync', { changes });
  const values = { ...createSampleValues('delivery', ids, 1), grossKg: 31_500 };
  const params = { ticket: 'T-0', recordId: ids.delivery };
  await rejectCreation(store, 'delivery', values, { code: 'duplicate_ticket', path: 'ticket', params });
  expect(screen.getByText('Ticket T-0 is already recorded on this front.')).toBeOnTheScreen();
  expect(await screen.findByText('31,500')).toBeOnTheScreen();
  expect(screen.getByText('30,000')).toBeOnTheScreen();
});

test('an inspection whose field was deleted moves to another field', async () => {
  const otherField = createSampleChanges(['field'], ids, 1);
  const { store } = await renderApp('/sync', { changes: [...changes, ...otherField.changes] });
  await rejectCreation(store, 'inspection', createSampleValues('inspection', ids), {
    code: 'parent_deleted',
    path: 'fieldId',
  });
  expect(screen.getByText(/Its field no longer exists/)).toBeOnTheScreen();
  await pressControl('Move');
  await pressControl(/Field 1/, 'radio');
  expect((await store.queryRecords('inspection')).map(({ fieldId }) => fieldId)).toEqual([otherField.ids.field]);
  expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();
});

test('the losing version of a conflict can be restored', async () => {
  const losingRecord = { ...createSampleValues('farm'), name: 'Earlier name' };
  const conflict = createRecord('conflict', { id: randomUUID(), recordType: 'farm', recordId: ids.farm, losingRecord });
  const { store } = await renderApp('/sync', { changes: [...changes, conflict] });
  expect(screen.getByText('Earlier name')).toBeOnTheScreen();
  await pressControl('Restore mine');
  expect(store.getRecord('farm', ids.farm).name).toBe('Earlier name');
  expect(screen.queryByText('Conflicts')).toBeNull();
});

test('an edit of a deleted record shows its values and is saved as a new record', async () => {
  const { store } = await renderApp('/sync', { changes: createSampleChanges(['crew']).changes });
  await act(async () => {
    const [crew] = await store.save([updateRecord('crew', store.getRecords('crew')[0], { leaderName: 'Leader 2' })]);
    const results = [{ mutationId: crew.version, status: 'superseded', record: null }];
    await store.sync.applyReply({ results, changes: {}, deletions: [], cursor: 'next', hasMore: false });
  });
  await pressControl('Show what you recorded');
  expect(screen.getByText('Leader 2')).toBeOnTheScreen();
  await pressControl('Save as new');
  expect(store.getRecords('crew').map(({ leaderName }) => leaderName)).toEqual(['Leader 2']);
});
