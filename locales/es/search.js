export default {
  title: 'Buscar',
  placeholder: 'Nombre o número de boleto',
  filter: 'Qué buscar',
  allFarms: 'Todas las fincas',
  archived: 'Archivada',
  types: {
    all: 'Todo',
    field: 'Tablones',
    plot: 'Lotes',
    task: 'Labores',
    delivery: 'Boletos',
    crew: 'Cuadrillas',
    machine: 'Máquinas',
  },
  start: {
    title: 'Encuéntralo, incluso sin señal',
    message:
      'Escribe un tablón, lote, labor, boleto, cuadrilla o máquina. Agrega palabras para afinar, como «riego\u00a012».',
  },
  empty: {
    title: 'No hay resultados para «{{text}}»',
    message: 'Revisa cómo está escrito o prueba con menos palabras.',
    action: 'Buscar en todo',
  },
  scanning: 'Buscando en labores y boletos anteriores',
  historyFailed: 'No se pudo buscar en las labores y los boletos anteriores',
  resultCount_one: '{{count}} resultado',
  resultCount_other: '{{count}} resultados',
  truncated: 'Estos son los {{count}} mejores. Agrega una palabra para afinar.',
};
