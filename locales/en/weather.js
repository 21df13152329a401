export default {
  todayWithDate: 'Today · {{date}}',
  rainProbability: 'Chance of rain',
  maxWind: 'Strongest wind',
  outlook: {
    dry: 'Rain unlikely',
    rainPossible: 'Rain possible',
    rainLikely: 'Rain likely',
    windy: 'Windy',
    unknown: 'No rain data',
  },
  poorForSpraying: 'Poor day to spray',
  dayDescription: '{{date}}. {{outlook}}. High {{high}}, low {{low}}. Chance of rain {{rain}}. Wind {{wind}}.',
  updated: 'Updated {{age}}',
  refresh: 'Refresh',
  stale: 'This is the last saved forecast. It may be out of date.',
  ended: 'This is the last saved forecast. All its days have passed.',
  legend:
    'At the farm’s centre, in °C. A day is poor for spraying from a {{rainProbPct}}% chance of rain or {{windMs, number}}\u00A0m/s of wind.',
  credit: 'Weather data by Open-Meteo · CC BY 4.0',
  unavailable: {
    title: 'Forecast unavailable',
    offline: 'There is no connection, and no forecast is saved on this device yet.',
    source: 'The server could not get a forecast. If this keeps happening, tell whoever runs it.',
  },
  atRisk: { title: 'Applications to review', description: 'They are due on a rainy or windy day.' },
  note: {
    readings: 'Rain\u00A0{{rain}} · Wind\u00A0{{wind}}',
    rain: 'Rain is forecast for {{date}}',
    wind: 'Wind is forecast for {{date}}',
    rain_and_wind: 'Rain and wind are forecast for {{date}}',
    action: 'See forecast',
  },
};
