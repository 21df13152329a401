import { addDaysToDate, getLocalDate } from '@zafral/domain/dates.js';
import { test as baseTest } from './fixtures.js';
import { createFieldFactory } from './inspections.js';

const [WEST, SOUTH] = [-76.3, 3.5];
const FIELD_SIZE_DEGREES = 0.002;

export const getFarmDate = (dayOffset = 0) => addDaysToDate(getLocalDate(Date.now(), 'America/Bogota'), dayOffset);
export const getPastInstant = (dayCount) => `${getFarmDate(-dayCount)}T17:00:00Z`;

export const test = baseTest.extend({
  /** Fields '10' to '17' by name, in a row from west to east, each 220 m wide and 220 m from the next. */
  fields: async ({ api }, use) => {
    const postField = await createFieldFactory(api, [WEST, SOUTH]);
    const fields = {};
    for (let index = 0; index < 8; index += 1) {
      const west = WEST + 2 * index * FIELD_SIZE_DEGREES;
      const [east, north] = [west + FIELD_SIZE_DEGREES, SOUTH + FIELD_SIZE_DEGREES];
      const name = String(10 + index);
      fields[name] = await postField({
        name,
        boundary: [
          [west, SOUTH],
          [east, SOUTH],
          [east, north],
          [west, north],
        ],
      });
    }
    await use(fields);
  },
});
