export default {
  title: 'Home',
  greeting: 'Welcome',
  greetingWithName: 'Hello, {{name}}',
  farms: 'Farms',
  addFarm: 'Add farm',
  openAlerts_one: '{{count}} open alert',
  openAlerts_other: '{{count, number}} open alerts',
  noOpenAlerts: 'No open alerts',
  empty: {
    title: 'No farms yet',
    ownerMessage: 'Put your farm on the map, divide it into plots and draw its fields.',
    memberMessage: 'Farms appear here when an owner adds them.',
    action: 'Create your first farm',
  },
  setup: {
    step: 'Step {{number}} of {{total}}',
    plot: {
      title: 'Divide {{name}} into plots',
      message: 'A plot groups neighbouring fields. If you have a map file, import the plots and fields at once.',
    },
    field: {
      title: 'Draw the first field of {{name}}',
      message: 'Tap its corners on the map or walk its edge. Home then shows what to do each day.',
    },
    memberMessage: '{{name}} has no fields yet. You can record work there once an owner adds them.',
  },
  notDownloaded: {
    title: 'Your farms are not on this device yet',
    message: 'They download as soon as the server can be reached. After that, you can work without signal.',
  },
};
