import { isForecastFresh } from '@zafral/domain/weather/forecast.js';

import { HttpError } from '../http/HttpError.js';

/** Returns the farm's `{fetchedAt, days}`: the cache while it is fresh or the source fails, else a new forecast. */
export async function getForecast({ repositories: { forecasts }, weatherSource, clock, logger }, farm) {
  const cachedForecast = await forecasts.findForecast(farm);
  if (cachedForecast && isForecastFresh(cachedForecast, clock.now())) return cachedForecast;

  let days;
  try {
    days = await weatherSource.fetchDays({ lat: farm.centerLat, lng: farm.centerLng, timeZone: farm.timeZone });
  } catch (error) {
    if (!cachedForecast) throw new HttpError('weather_unavailable', [], { cause: error });
    logger.warn({ err: error }, 'forecast source failed');
    return cachedForecast;
  }
  const forecast = { fetchedAt: new Date(clock.now()).toISOString(), days };
  await forecasts.saveForecast(farm, forecast);
  return forecast;
}
