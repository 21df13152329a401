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
  notDownloaded: {
    title: 'Your farms are not on this device yet',
    message: 'They download as soon as the server can be reached. After that, you can work without signal.',
  },
};
