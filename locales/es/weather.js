export default {
  todayWithDate: 'Hoy · {{date}}',
  rainProbability: 'Prob. de lluvia',
  maxWind: 'Viento máximo',
  outlook: {
    dry: 'Lluvia poco probable',
    rainPossible: 'Posible lluvia',
    rainLikely: 'Lluvia probable',
    windy: 'Ventoso',
    unknown: 'Sin datos de lluvia',
  },
  poorForSpraying: 'Mal día para aplicar',
  dayDescription:
    '{{date}}. {{outlook}}. Máxima {{high}}, mínima {{low}}. Probabilidad de lluvia {{rain}}. Viento {{wind}}.',
  updated: 'Actualizado {{age}}',
  refresh: 'Actualizar',
  stale: 'Este es el último pronóstico guardado. Puede estar desactualizado.',
  ended: 'Este es el último pronóstico guardado. Todos sus días ya pasaron.',
  legend:
    'En el centro de la finca, en °C. Es mal día para aplicar desde {{rainProbPct}}% de probabilidad de lluvia o {{windMs, number}}\u00A0m/s de viento.',
  credit: 'Datos del clima de Open-Meteo · CC BY 4.0',
  unavailable: {
    title: 'Pronóstico no disponible',
    offline: 'No hay conexión, y aún no hay un pronóstico guardado en este dispositivo.',
    source: 'El servidor no pudo obtener el pronóstico. Si sigue pasando, avisa a quien lo administra.',
  },
  atRisk: { title: 'Aplicaciones por revisar', description: 'Están programadas para un día de lluvia o viento.' },
  note: {
    readings: 'Lluvia\u00A0{{rain}} · Viento\u00A0{{wind}}',
    rain: 'Se espera lluvia el {{date}}',
    wind: 'Se espera viento el {{date}}',
    rain_and_wind: 'Se esperan lluvia y viento el {{date}}',
    action: 'Ver pronóstico',
  },
};
