export default {
  tabs: {
    plots: 'Lotes',
    fields: 'Tablones',
    tasks: 'Labores',
    harvest: 'Cosecha',
    weather: 'Clima',
    alerts: 'Alertas',
  },
  otherFarms: 'Otras fincas',
  allFields: 'Todos los tablones',
  noFieldsMessage: 'Los tablones de todos los lotes aparecerán aquí cuando un propietario los agregue.',
  map: 'Mapa',
  editFarm: 'Editar finca',
  addPlot: 'Agregar lote',
  editPlot: 'Editar lote',
  addField: 'Agregar tablón',
  fieldCount_one: '{{count}} tablón',
  fieldCount_other: '{{count, number}} tablones',
  pestHighCount: '{{total, number}} con plaga alta',
  irrigationCount: '{{total, number}} por regar',
  irrigationList: 'Regar primero',
  stats: {
    area: 'Área',
    fields: 'Tablones',
    fieldCount_one: 'Tablón',
    fieldCount_other: 'Tablones',
  },
  empty: {
    title: 'Aún no hay lotes',
    ownerMessage: 'Importa tus tablones de un plano, o agrega un lote y dibújalos.',
    memberMessage: 'Aparecerán aquí cuando un propietario los agregue.',
  },
  plot: {
    search: 'Buscar por nombre o variedad',
    empty: {
      title: 'Aún no hay tablones',
      ownerMessage: 'Dibuja un tablón en el mapa o recorre su borde con el GPS.',
    },
  },
  plotForm: {
    newTitle: 'Nuevo lote',
    name: 'Nombre',
    code: 'Código',
    codeHint: 'El código corto con que tú o el ingenio identifican este lote.',
    saved: 'Lote guardado',
  },
  deletion: {
    title: '¿Eliminar {{name}}?',
    plot: {
      action: 'Eliminar lote',
      message:
        'También se eliminan sus tablones, con todos sus monitoreos, fotos, labores, estimados y entregas. No se puede deshacer.',
      done: 'Lote eliminado',
    },
    field: {
      action: 'Eliminar tablón',
      message: 'También se eliminan todos sus monitoreos, fotos, labores, estimados y entregas. No se puede deshacer.',
      done: 'Tablón eliminado',
    },
  },
};
