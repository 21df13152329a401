export default {
  title: 'Inicio',
  greeting: 'Te damos la bienvenida',
  greetingWithName: 'Hola, {{name}}',
  farms: 'Fincas',
  addFarm: 'Agregar finca',
  openAlerts_one: '{{count}} alerta abierta',
  openAlerts_other: '{{count, number}} alertas abiertas',
  noOpenAlerts: 'Sin alertas abiertas',
  empty: {
    title: 'Aún no hay fincas',
    ownerMessage: 'Ubica tu finca en el mapa, divídela en lotes y dibuja sus tablones.',
    memberMessage: 'Las fincas aparecerán aquí cuando un propietario las agregue.',
    action: 'Crea tu primera finca',
  },
  setup: {
    step: 'Paso {{number}} de {{total}}',
    plot: {
      title: 'Divide {{name}} en lotes',
      message: 'Un lote agrupa tablones vecinos. Si tienes un plano, importa los lotes y los tablones de una vez.',
    },
    field: {
      title: 'Dibuja el primer tablón de {{name}}',
      message: 'Marca sus esquinas en el mapa o recorre su borde. Después verás en Inicio qué hacer cada día.',
    },
    memberMessage: '{{name}} aún no tiene tablones. Podrás registrar labores cuando un propietario los agregue.',
  },
  notDownloaded: {
    title: 'Tus fincas aún no están en este dispositivo',
    message: 'Se descargarán en cuanto haya conexión con el servidor. Después podrás trabajar sin señal.',
  },
};
