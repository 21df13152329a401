import { FORECAST_DAY_COUNT } from '@zafral/domain/weather/forecast.js';
import axios from 'axios';
import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 5000;
const MAX_RESPONSE_BYTES = 1_000_000;

/** The Open-Meteo variable of each property of a day. */
const DAILY_VARIABLES = {
  tMax: 'temperature_2m_max',
  tMin: 'temperature_2m_min',
  rainProbPct: 'precipitation_probability_max',
  windMs: 'wind_speed_10m_max',
};

const responseSchema = z.object({
  daily: z.object({
    time: z.array(z.iso.date()).min(1),
    ...Object.fromEntries(Object.values(DAILY_VARIABLES).map((name) => [name, z.array(z.number().nullable())])),
  }),
});

function buildRequestUrl(weatherUrl, { lat, lng, timeZone }) {
  const url = new URL(weatherUrl);
  const parameters = {
    latitude: lat,
    longitude: lng,
    timezone: timeZone,
    forecast_days: FORECAST_DAY_COUNT,
    wind_speed_unit: 'ms',
    daily: Object.values(DAILY_VARIABLES).join(),
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return url.href;
}

function parseDays(body) {
  const daily = responseSchema.safeParse(body).data?.daily;
  if (!daily) throw new Error('The response of WEATHER_URL is not a daily forecast in the Open-Meteo format.');
  const getReadings = (index) =>
    Object.entries(DAILY_VARIABLES).map(([property, name]) => [property, daily[name][index] ?? null]);
  return daily.time
    .slice(0, FORECAST_DAY_COUNT)
    .map((date, index) => ({ date, ...Object.fromEntries(getReadings(index)) }));
}

/** The production `WeatherSource`. Its errors are logged, so they quote neither the request nor the response. */
export function createWeatherSource({ weatherUrl, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  return {
    /** Resolves to `[{date, tMax, tMin, rainProbPct, windMs}]` for `{lat, lng, timeZone}`. A reading can be null. */
    async fetchDays(location) {
      if (!weatherUrl) throw new Error('WEATHER_URL is not set.');
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await axios
        .get(buildRequestUrl(weatherUrl, location), { signal, maxContentLength: MAX_RESPONSE_BYTES, proxy: false })
        .catch((error) => {
          const reason = signal.aborted ? `timeout after ${timeoutMs} ms` : (error.response?.status ?? error.code);
          throw new Error(`The request to WEATHER_URL failed: ${reason}.`);
        });
      return parseDays(response.data);
    },
  };
}
