import { forecastSchema } from '@zafral/domain/weather/forecast.js';

/** Resolves to `{fetchedAt, days}`. It is validated, so that a captive portal's page never replaces the cache. */
export const getForecast = async (httpClient, farmId) =>
  forecastSchema.parse((await httpClient.get(`/farms/${farmId}/weather`)).data);
