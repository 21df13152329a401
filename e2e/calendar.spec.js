import { getWeekRange } from '@zafral/domain/calendar/week.js';
import { addDaysToDate, getLocalDate } from '@zafral/domain/dates.js';
import { createFormat } from '../services/i18n/createFormat.js';
import { buildFieldValues, buildTaskValues } from '../test/support/farmFixtures.js';
import { expect, getScreen, goOffline, goOnline, loadPath, reloadPage, test } from './support/index.js';

const TEMPLATE = {
  name: 'Irrigated cane',
  items: [
    { anchor: 'planting', offsetDays: -45, taskType: 'mechanical', title: 'Subsoiling' },
    { anchor: 'planting', offsetDays: 1, taskType: 'irrigation', title: 'First irrigation' },
    { anchor: 'planting', offsetDays: 45, taskType: 'fertilisation', title: 'Nitrogen' },
    { anchor: 'next_cut', offsetDays: -42, taskType: 'application', title: 'Ripener' },
  ],
};

const getDate = (dayOffset) => addDaysToDate(getLocalDate(Date.now(), 'UTC'), dayOffset);
const formatDay = (dayOffset) => createFormat('en').formatLongDate(getDate(dayOffset));
const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getRadio = (page, name) => page.getByRole('radio', { name });

async function listTasks(api) {
  return (await api.list('/tasks')).map(({ title, dueDate }) => [title, dueDate]).sort();
}

/** Creates a farm with two plots, and in each of them two fields planted on `plantingDate`. */
async function createLand(api, plantingDate) {
  const farm = await api.post('/farms', { name: 'Farm 1', centerLat: 9.5, centerLng: -69.2, timeZone: 'UTC' });
  const fields = [];
  for (const plotNumber of [1, 2]) {
    const plot = await api.post('/plots', { farmId: farm.id, name: `Plot ${plotNumber}` });
    for (const name of [`Field ${plotNumber}1`, `Field ${plotNumber}2`]) {
      fields.push(await api.post('/fields', buildFieldValues(plot, { name, plantingDate })));
    }
  }
  return { farm, field: fields[0] };
}

test('after a new planting date, the accepted task keeps its date and suggestions shift', async ({ api, openApp }) => {
  const { field } = await createLand(api, getDate(0));
  await api.post('/plan-templates', TEMPLATE);
  const page = await openApp({ path: `/fields/${field.id}` });
  await getButton(page, 'Plan calendar').click();
  await getButton(page, 'Choose a template').click();
  await page.getByLabel('Planned cut date', { exact: true }).fill(getDate(120));
  await getButton(page, 'Save').click();
  await expect(page.getByText('Choose a date more than 120 days after planting or the last cut.')).toBeVisible();
  await page.getByLabel('Planned cut date', { exact: true }).fill(getDate(342));
  await getButton(page, 'Save').click();
  await expect(getButton(page, `Accept: Nitrogen, ${formatDay(45)}`)).toBeVisible();
  await getButton(page, /^Accept: First irrigation/).click();
  await expect(getButton(page, /^First irrigation.*Accepted/)).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit field').click();
  await getRadio(page, 'Details').click();
  await page.getByLabel('Planting date').fill(getDate(20));
  await getButton(page, /^Save/).click();
  await getButton(page, 'Plan calendar').click();
  await expect(getButton(page, `Accept: Nitrogen, ${formatDay(65)}`)).toBeVisible();
  await expect(getButton(page, `Accept: Ripener, ${formatDay(300)}`)).toBeVisible();
  await expect(getButton(page, /^Accept: First irrigation/)).toBeHidden();
  await getButton(page, new RegExp(`^First irrigation.*${formatDay(1)}.*Accepted`)).click();
  await expect(page).toHaveURL(/\/tasks\//);
  await expect.poll(() => listTasks(api)).toEqual([['First irrigation', getDate(1)]]);
});

test('offline, a technician dismisses, undoes, and accepts all but the past activities', async ({ api, openApp }) => {
  const { field } = await createLand(api, getDate(0));
  const template = await api.post('/plan-templates', TEMPLATE);
  await api.post(`/fields/${field.id}/calendar`, { templateId: template.id });
  const page = await openApp({ role: 'technician', path: `/fields/${field.id}/calendar` });
  await goOffline(page);
  await getButton(page, /^Dismiss: First irrigation/).click();
  await expect(getButton(page, 'Accept all (2)')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Accept all (3)')).toBeVisible();
  for (const title of ['Nitrogen', 'Ripener']) {
    await getButton(page, new RegExp(`^Dismiss: ${title}`)).click();
    await expect(getButton(page, new RegExp(`^Undo: ${title}`))).toBeVisible();
  }

  await reloadPage(page);
  await getButton(page, /^Undo: Nitrogen/).click();
  await expect(getButton(page, /^Accept: Subsoiling/)).toBeHidden();
  await getButton(page, /^Past activities/).click();
  await getButton(page, 'Accept all (2)').click();
  await getButton(page, 'Create 2 tasks').click();
  await expect(page.getByText('2 tasks created')).toBeVisible();
  await expect(getButton(page, /^Accept/)).toHaveAccessibleName(/^Accept: Subsoiling/);
  await goOnline(page);
  await expect
    .poll(() => listTasks(api))
    .toEqual([
      ['First irrigation', getDate(1)],
      ['Nitrogen', getDate(45)],
    ]);

  await loadPath(page, '/templates');
  await expect(page.getByText('Only an owner can do this')).toBeVisible();
});

test('offline, an owner edits the example, applies it to the farm and accepts a week in bulk', async ({
  api,
  openApp,
}) => {
  const nextMonday = getWeekRange(getDate(7)).from;
  const { farm, field } = await createLand(api, nextMonday);
  await api.post('/tasks', buildTaskValues(field, { title: 'Clear the drains', dueDate: nextMonday }));
  const page = await openApp({ path: '/resources' });
  await goOffline(page);
  await getButton(page, /^Templates/).click();
  await getButton(page, 'Start from the example').click();
  await expect(page.getByText('This is an example')).toBeVisible();
  await getButton(page, 'Remove Harrowing').click();
  await getButton(page, /^Furrowing/).click();
  await page.getByRole('textbox', { name: 'Days' }).fill('61');
  await getButton(page, 'Done').click();
  await expect(page.getByText('Must be at most 60.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Days' }).fill('5');
  await getButton(page, 'Done').click();
  await getButton(page, 'Add activity: Before harvest').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Grade the roads');
  await page.getByRole('textbox', { name: 'Days' }).fill('10');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(page).toHaveTitle('Example plan · Zafral');
  await expect(getScreen(page).getByText('5 days before planting', { exact: true })).toBeVisible();
  await expect(getScreen(page).getByText('10 days before the cut')).toBeVisible();

  await getButton(page, 'Apply to fields').click();
  await getRadio(page, 'One plot').click();
  await getButton(page, /^Plot/).click();
  await getRadio(page, 'Plot 2').click();
  await getButton(page, 'Apply to 2 fields').click();
  await expect(page.getByText('0 tasks · 2 suggestions')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Apply to fields').click();
  await getButton(page, 'Apply to 4 fields').click();
  await expect(page.getByText('0 tasks · 4 suggestions')).toBeVisible();

  await loadPath(page, `/farms/${farm.id}/tasks`);
  await getButton(page, 'Week').click();
  await getButton(page, 'Next week').click();
  await expect(getButton(page, /^Clear the drains/)).toBeVisible();
  await getButton(page, /^Dismiss: Base fertiliser, Field 11/).click();
  await expect(page.getByText('1 task · 7 suggestions')).toBeVisible();
  await getButton(page, /^Plot: /).click();
  await getRadio(page, 'Plot 1').click();
  await getButton(page, 'Accept all (3)').click();
  await getButton(page, 'Create 3 tasks').click();
  await getButton(page, /^Plot: /).click();
  await getRadio(page, 'Any plot').click();
  await getButton(page, 'Accept all (4)').click();
  await getButton(page, 'Create 4 tasks').click();
  await expect(page.getByText('8 tasks · 0 suggestions')).toBeVisible();

  await goOnline(page);
  await expect.poll(() => api.list('/tasks')).toHaveLength(8);
  expect(await api.list('/field-plans')).toHaveLength(4);
  const [template] = await api.list('/plan-templates');
  await loadPath(page, `/templates/${template.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete template').click();
  await expect(page.getByText('4 fields follow it and lose their suggestions.')).toBeVisible();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Start from the example')).toBeVisible();
});

test('a week accepts the suggestions of fields that it has not listed yet', async ({ api, openApp }) => {
  const plantingDate = getDate(-1);
  const { farm, field } = await createLand(api, plantingDate);
  const { id: templateId } = await api.post('/plan-templates', TEMPLATE);
  for (let index = 0; index < 65; index += 1) {
    const { id } = await api.post(
      '/fields',
      buildFieldValues({ id: field.plotId }, { name: `${index}`, plantingDate }),
    );
    await api.post(`/fields/${id}/calendar`, { templateId });
  }
  const page = await openApp({ path: `/farms/${farm.id}/week` });
  await expect(page.getByText('0 tasks · 60+ suggestions')).toBeVisible();
  await getButton(page, 'Accept all').click();
  await getButton(page, 'Create 65 tasks').click();
  await expect(page.getByText('65 tasks · 0 suggestions')).toBeVisible();
  await expect(getButton(page, /^Accept/)).toBeHidden();
});

test('a field that moves to an edited copy of its template keeps its decisions', async ({ api, openApp }) => {
  const { field } = await createLand(api, getDate(0));
  const template = await api.post('/plan-templates', TEMPLATE);
  const { items } = await api.post(`/fields/${field.id}/calendar`, { templateId: template.id });
  await api.post(`/fields/${field.id}/calendar/${items[1].id}/accept`);
  const page = await openApp({ path: `/templates/${template.id}` });
  await getButton(page, 'More actions').click();
  await getButton(page, 'Duplicate').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit template').click();
  await getButton(page, /^Nitrogen/).click();
  await page.getByRole('textbox', { name: 'Days' }).fill('50');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Apply to fields').click();
  await getRadio(page, 'Fields').click();
  await getButton(page, /^Fields/).click();
  await page.getByRole('checkbox', { name: /^Field 11/ }).click();
  await getButton(page, /^Done/).click();
  await expect(page.getByText('1 field follows another template')).toBeVisible();
  await getButton(page, 'Apply to 1 field').click();
  await expect(getButton(page, `Accept: Nitrogen, ${formatDay(50)}`)).toBeVisible();
  await expect(getButton(page, /^Accept: First irrigation/)).toBeHidden();
  await getButton(page, /^Irrigated cane \(copy\)/).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Plan saved')).toBeVisible();
});
