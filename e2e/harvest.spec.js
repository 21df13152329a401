import { createRectangle } from '../domain/test/support/createTestFarm.js';
import { buildFieldValues } from '../test/support/farmFixtures.js';
import { expect, getScreen, goOffline, goOnline, loadPath, test } from './support/index.js';

const getInstant = (dayOffset) => new Date(Date.now() + dayOffset * 86_400_000).toISOString();
const getDate = (dayOffset) => getInstant(dayOffset).slice(0, 10);
const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getInput = (page, name) => getScreen(page).getByRole('textbox', { name, exact: true });
const getText = (page, text) => getScreen(page).getByText(text, { exact: true }).first();

/** A farm with two fields of 10 ha. */
async function createLand(api) {
  const farm = await api.post('/farms', { name: 'Farm 1', centerLat: 3.5, centerLng: -76.3 });
  const plot = await api.post('/plots', { farmId: farm.id, name: 'Plot 1' });
  const createField = (name, plantingDate) =>
    api.post('/fields', buildFieldValues(plot, { name, plantingDate, boundary: createRectangle(500, 200) }));
  return {
    farm,
    field: await createField('Field 1', getDate(-800)),
    otherField: await createField('Field 2', getDate(-380)),
  };
}

/** `createLand` with both fields in an open front, and an estimate of 960 t for the first. */
async function createFront(api) {
  const land = await createLand(api);
  const { farm, field, otherField } = land;
  await api.post('/yield-estimates', { fieldId: field.id, date: getDate(-40), stalksPerM: 12, stalkWeightKg: 1.2 });
  const front = await api.post('/harvest-fronts', {
    farmId: farm.id,
    name: 'Front 1',
    fieldIds: [field.id, otherField.id],
  });
  return { ...land, front, deliveryPath: `/deliveries/new?frontId=${front.id}&fieldId=${field.id}` };
}

async function fillInputs(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getInput(page, label).last().fill(value);
}

async function selectMenuAction(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page, name).click();
}

test('12 stalks a metre of 1.2 kg on 10 ha are 96 t/ha and 960 t', async ({ api, openApp }) => {
  const { field } = await createLand(api);
  const page = await openApp({ role: 'technician', path: `/fields/${field.id}` });
  await getButton(page, 'Estimate yield').click();
  await fillInputs(page, { 'Stalks per metre': '12', 'Stalk weight': '6' });
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Must be at most 5.')).toBeVisible();
  await fillInputs(page, { 'Stalk weight': '1,2' });
  await expect(getText(page, '96 t/ha')).toBeVisible();
  await expect(getText(page, '960 t')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect.poll(() => api.list('/yield-estimates')).toMatchObject([{ tPerHa: 96, tonnes: 960 }]);

  await getButton(page, 'Estimate yield').click();
  await getButton(page, /^96.t\/ha/).click();
  await getButton(page, 'Add a sample point').click();
  await fillInputs(page, { 'Stalks per metre': '14', 'Stalk weight': '1.2' });
  await getButton(page, 'Save').click();
  await getButton(page, /^104.t\/ha/).click();
  await getButton(page, 'Delete estimate').click();
  await getButton(page, 'Delete').click();
  await expect.poll(() => api.list('/yield-estimates')).toEqual([]);
});

test('offline, 20 t of 960 t is 2.1%, and the next delivery takes three taps', async ({ api, openApp }) => {
  const { field, front } = await createFront(api);
  const page = await openApp({ role: 'supervisor', path: `/fronts/${front.id}` });
  await goOffline(page);
  await getButton(page, 'Add a delivery from Field 1').click();
  await fillInputs(page, { Ticket: 'A-0099', Truck: 'T-1', Gross: '30,000', Tare: '10000' });
  await expect(getText(page, '20 t')).toBeVisible();
  await getButton(page, 'Save and next').click();
  await expect(getInput(page, 'Ticket')).toHaveValue('A-0100');
  await expect(getText(page, '2.1%')).toBeVisible();

  await page.getByRole('radio', { name: 'T-1' }).click();
  await getInput(page, 'Gross').click();
  await page.keyboard.type('38000');
  await getButton(page, 'Save and next').click();
  await expect(getInput(page, 'Ticket')).toHaveValue('A-0101');
  await getButton(page, 'Back').click();
  await expect(getText(page, '48 of 960 t')).toBeVisible();
  await expect(getText(page, '0 t · no estimate')).toBeVisible();
  await getButton(page, 'Add delivery').click();
  await expect(getInput(page, 'Ticket')).toHaveValue('A-0101');
  await expect(page.getByText('Draft restored')).toBeHidden();

  await goOnline(page);
  await expect.poll(() => api.get(`/harvest-fronts/${front.id}/progress`)).toMatchObject({ progressPct: 5 });
  expect(await api.get(`/fields/${field.id}`)).toMatchObject({ stage: 'harvested', ratoon: 1 });
});

test('digits typed straight after a weight gets focus replace it, and none is lost', async ({ api, openApp }) => {
  const { deliveryPath } = await createFront(api);
  const page = await openApp({ role: 'supervisor', path: deliveryPath });
  await fillInputs(page, { Tare: '10000', Gross: '30000' });
  // A busy browser delivers a key press before the timers that the focus event started.
  await getInput(page, 'Tare').evaluate(async (input) => {
    input.focus();
    document.execCommand('insertText', false, '1');
    await new Promise((resolve) => setTimeout(resolve));
  });
  await page.keyboard.type('2000');
  await expect(getInput(page, 'Tare')).toHaveValue('12000');

  await getInput(page, 'Gross').click();
  await page.keyboard.type('31000');
  await expect(getInput(page, 'Gross')).toHaveValue('31000');
  await getInput(page, 'Tare').tap();
  await page.keyboard.type('11000');
  await expect(getInput(page, 'Tare')).toHaveValue('11000');
});

test('a delivery is checked as it is entered, and can be moved and deleted', async ({ api, openApp }) => {
  const { field, otherField, deliveryPath } = await createFront(api);
  const page = await openApp({ role: 'supervisor', path: deliveryPath });
  await fillInputs(page, { Ticket: 'b7', Gross: '10', Tare: '30' });
  await getButton(page, 'Save').click();
  await expect(getText(page, 'The tare must be less than the gross weight.')).toBeVisible();
  await fillInputs(page, { Gross: '30', Tare: '10' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Are the weights in kilograms?')).toBeVisible();
  await getButton(page, 'Correct the weights').click();
  await fillInputs(page, { Gross: '140.000', Tare: '' });
  await getButton(page, 'Save and next').click();
  await getButton(page, /^Yes, save 140,000/).click();
  await expect(getInput(page, 'Ticket')).toHaveValue('b8');
  await fillInputs(page, { Ticket: ' B7' });
  await expect(getText(page, /^Ticket b7 is already recorded: 140.t from Field 1/)).toBeVisible();
  await expect.poll(() => api.list('/deliveries')).toMatchObject([{ netKg: 140_000, tareKg: 0 }]);

  const [{ id, frontId }] = await api.list('/deliveries');
  const otherPage = await openApp({ role: 'technician', path: `/deliveries/${id}/edit` });
  await expect(getText(otherPage, '140 t')).toBeVisible();
  await expect(getButton(otherPage, 'Save')).toBeHidden();

  await loadPath(page, `/fronts/${frontId}?view=deliveries`);
  await getButton(page, /^Ticket b7/).click();
  await getButton(page, /^Field/).click();
  await page.getByRole('dialog').getByText('Field 2').click();
  await getButton(page, 'Save').click();
  await expect.poll(() => api.get(`/fields/${otherField.id}`)).toMatchObject({ ratoon: 1 });
  expect(await api.get(`/fields/${field.id}`)).toMatchObject({ ratoon: 0, lastCutDate: null });
  await getButton(page, /^Ticket b7.*Field 2/).click();
  await getButton(page, 'Delete delivery').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No deliveries yet')).toBeVisible();
});

test('when two phones record one ticket, one lands and the other user decides', async ({ api, openApp }) => {
  const { deliveryPath } = await createFront(api);
  async function recordTicket(role, grossKg) {
    const page = await openApp({ role, path: deliveryPath });
    await goOffline(page);
    await fillInputs(page, { Ticket: '500', Gross: grossKg, Tare: '10000' });
    await getButton(page, 'Save and next').click();
    await expect(getInput(page, 'Ticket')).toHaveValue('501');
    return page;
  }
  const firstPage = await recordTicket('supervisor', '30000');
  const page = await recordTicket('technician', '31000');
  await goOnline(firstPage);
  await expect.poll(() => api.list('/deliveries')).toHaveLength(1);
  await goOnline(page);

  await loadPath(page, '/sync');
  await expect(getText(page, 'Ticket 500 is already recorded on this front.')).toBeVisible();
  await expect(getText(page, '31,000')).toBeVisible();
  await expect(getText(page, '30,000')).toBeVisible();
  expect(await api.list('/deliveries')).toMatchObject([{ grossKg: 30_000 }]);
  await getButton(page, 'Correct').click();
  await expect(getText(page, /^Ticket 500 is already recorded: 20.t/)).toBeVisible();
  await fillInputs(page, { Ticket: '600' });
  await getButton(page, 'Save').click();
  await expect
    .poll(async () => (await api.list('/deliveries')).map(({ ticket }) => ticket).sort())
    .toEqual(['500', '600']);
});

test('the cutting plan sets a date and makes a front, which closes', async ({ api, openApp }) => {
  const { farm, field } = await createLand(api);
  const page = await openApp({ role: 'supervisor', path: `/farms/${farm.id}/harvest` });
  await expect(getText(page, 'No harvest fronts yet')).toBeVisible();
  await getButton(page, 'Cutting plan').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Field 1/, /Field 2/]);
  await getButton(page, 'Select all').click();
  await getButton(page, 'Set cut date').click();
  await page.getByLabel('Planned cut date', { exact: true }).fill(getDate(20));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: /Planned for/ })).toHaveCount(2);
  await expect.poll(() => api.list('/field-plans')).toMatchObject(Array(2).fill({ plannedCutDate: getDate(20) }));

  await page.getByRole('checkbox', { name: /Field 1/ }).click();
  await getButton(page, 'Make a front').click();
  await getButton(page, 'Save').click();
  await expect(page).toHaveTitle('Front 1 · Zafral');
  await expect.poll(() => api.get(`/fields/${field.id}`)).toMatchObject({ status: 'harvesting' });
  await selectMenuAction(page, 'Edit front');
  await fillInputs(page, { Name: 'North' });
  await getButton(page, 'Save').click();
  await selectMenuAction(page, 'Close front');
  await expect(getButton(page, 'Add delivery')).toBeHidden();
  await expect
    .poll(() => api.list('/harvest-fronts'))
    .toMatchObject([{ name: 'North', status: 'closed', fieldIds: [field.id] }]);
});

test('season results name the field to replant, and keep its cuts afterwards', async ({ api, openApp }) => {
  const { farm, field, otherField, front } = await createFront(api);
  const addCut = (fieldId, dayOffset, tonnes) =>
    api.post('/deliveries', {
      frontId: front.id,
      fieldId,
      ticket: String(tonnes),
      date: getInstant(dayOffset),
      grossKg: tonnes * 1000,
    });
  await addCut(field.id, -395, 1000);
  await addCut(field.id, -30, 600);
  await addCut(otherField.id, -1, 100);
  const seasonPath = `/farms/${farm.id}/season?period=since365Days`;
  const page = await openApp({ path: seasonPath });
  await expect(getText(page, '700 t')).toBeVisible();
  await expect(getText(page, '60.0 t/ha')).toBeVisible();
  await expect(getButton(page, /^Field 2.*In progress/)).toBeVisible();
  await expect(getText(page, 'Consider replanting (1)')).toBeVisible();
  await getButton(page, /^Field 1.*Ratoon 1.*40% under its best cut/).click();

  await selectMenuAction(page, 'Mark as fallow');
  await expect(page.getByText('Mark Field 1 as fallow?')).toBeVisible();
  await getButton(page, 'Mark as fallow').click();
  await expect(getText(page, 'No cane is growing here')).toBeVisible();
  await selectMenuAction(page, 'Replant');
  await page.getByLabel('New planting date').fill(getDate(-30));
  await getButton(page, 'Replant field').click();
  await expect(getText(page, /^The new planting must come after/)).toBeVisible();
  await page.getByLabel('New planting date').fill(getDate(-2));
  await getButton(page, 'Replant field').click();
  await expect
    .poll(() => api.get(`/fields/${field.id}`))
    .toMatchObject({ stage: 'establishment', ratoon: 0, lastCutDate: null });
  await expect(page.getByRole('img', { name: /Plant cane: 100.t\/ha; Ratoon 1: 60.t\/ha/ })).toBeVisible();

  await loadPath(page, seasonPath);
  await expect(getText(page, 'Finished cuts (1)')).toBeVisible();
  await page.getByRole('radio', { name: 'Plot' }).click();
  await expect(getButton(page, /^Plot 1.*2 cuts.*60.t\/ha/)).toBeVisible();
});
