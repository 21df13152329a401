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
  notDownloaded: {
    title: 'Tus fincas aún no están en este dispositivo',
    message: 'Se descargarán en cuanto haya conexión con el servidor. Después podrás trabajar sin señal.',
  },
};
