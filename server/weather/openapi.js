import { forecastSchema } from '@zafral/domain/weather/forecast.js';

import { describeOperation, idParamsSchema } from '../openapi/describeOperation.js';

export const describeWeatherPaths = () => ({
  '/farms/{id}/weather': {
    get: describeOperation({
      id: 'getFarmWeather',
      tag: 'farms',
      summary: "Get the seven-day forecast at the farm's centre; the stale cache when the source fails",
      params: idParamsSchema,
      responses: { 200: forecastSchema },
    }),
  },
});
