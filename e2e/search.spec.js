import { expect, getScreen, goOffline, reloadPage } from './support/index.js';
import { getButton, getInput } from './support/inspections.js';
import { getFarmDate, getPastInstant, test } from './support/today.js';

const getResults = (page) => page.getByTestId('search-result');

async function expectResults(page, text, expectedTexts) {
  await page.getByRole('searchbox').fill(text);
  await expect(getResults(page)).toHaveText(expectedTexts);
}

test('offline, search finds every type, closed tasks and old tickets included', async ({ api, fields, openApp }) => {
  const { id: fieldId, farmId } = fields[12];
  await api.post('/plots', { farmId, name: 'El Cañaveral' });
  await api.post('/crews', { name: 'Fumigación' });
  await api.post('/machines', { name: 'Camion azul' });
  const taskValues = { fieldId, type: 'application', title: 'Aplicación de madurante' };
  const oldTask = await api.post('/tasks', { ...taskValues, dueDate: getFarmDate(-500) });
  await api.patch(`/tasks/${oldTask.id}`, { status: 'cancelled' });
  await api.post('/tasks', { ...taskValues, dueDate: getFarmDate(30) });
  const { id: frontId } = await api.post('/harvest-fronts', { farmId, name: 'Front 1', fieldIds: [fieldId] });
  for (const [ticket, ageDays] of [
    ['B-451', 700],
    ['B-4510', 2],
  ]) {
    await api.post('/deliveries', { frontId, fieldId, ticket, date: getPastInstant(ageDays), grossKg: 20_000 });
  }

  const page = await openApp();
  await goOffline(page);
  await reloadPage(page);
  await getButton(page, 'Search').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expectResults(page, 'CANAVERAL', [/El Cañaveral/]);
  await expectResults(page, 'fumigacion', [/Fumigación/]);
  await expectResults(page, 'camión', [/Camion azul/]);
  await expectResults(page, 'madur aplicacion', [/Planned/, /Cancelled/]);
  await expectResults(page, '12', [/12Norte/, /Planned/, /Cancelled/, /B-4510/, /B-451/]);
  await page.getByRole('radio', { name: 'Tickets' }).click();
  await expect(getResults(page)).toHaveCount(2);
  await expectResults(page, 'azul', []);
  await getButton(page, 'Search everything').click();
  await expect(getResults(page)).toHaveText([/Camion azul/]);

  await expectResults(page, 'b451', [/B-451/, /B-4510/]);
  await getResults(page).first().click();
  await expect(getInput(page, 'Ticket')).toHaveValue('B-451');
  await getInput(page, 'Ticket').fill('C-77');
  await getButton(page, 'Save').click();
  await expect(getResults(page)).toHaveText([/B-4510/]);
  await reloadPage(page);
  await expect(page.getByRole('searchbox')).toHaveValue('b451');
  await expect(getResults(page)).toHaveText([/B-4510/]);
  await expectResults(page, 'ticket 77', [/C-77/]);
});

test('search from a farm stays within it until it is widened', async ({ api, fields, openApp }) => {
  const otherFarm = await api.post('/farms', { name: 'El Palmar', centerLat: 3.6, centerLng: -76.3 });
  const otherPlot = await api.post('/plots', { farmId: otherFarm.id, name: 'Río Abajo' });
  const page = await openApp({ role: 'technician', path: `/farms/${fields[12].farmId}/plots` });
  await getButton(page, 'Search').click();
  await expectResults(page, 'field 13', [/13Norte · La Vega/]);
  await expectResults(page, 'rio', []);
  await expect(getScreen(page).getByText('Nothing found for “rio”')).toBeVisible();
  await getButton(page, 'All farms').click();
  await getButton(page, /^Río Abajo/).click();
  await expect(page).toHaveURL(new RegExp(`/plots/${otherPlot.id}$`));
});
