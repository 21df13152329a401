export default {
  tabs: {
    plots: 'Plots',
    fields: 'Fields',
    tasks: 'Tasks',
    harvest: 'Harvest',
    weather: 'Weather',
    alerts: 'Alerts',
  },
  otherFarms: 'Other farms',
  allFields: 'All fields',
  noFieldsMessage: 'The fields of every plot appear here once an owner adds them.',
  map: 'Map',
  editFarm: 'Edit farm',
  addPlot: 'Add plot',
  editPlot: 'Edit plot',
  addField: 'Add field',
  fieldCount_one: '{{count}} field',
  fieldCount_other: '{{count, number}} fields',
  pestHighCount: '{{total, number}} pest high',
  irrigationCount: '{{total, number}} to irrigate',
  irrigationList: 'Irrigate first',
  stats: {
    area: 'Area',
    fields: 'Fields',
    fieldCount_one: 'Field',
    fieldCount_other: 'Fields',
  },
  empty: {
    title: 'No plots yet',
    ownerMessage: 'Import your fields from a map file, or add a plot and draw them.',
    memberMessage: 'They appear here when an owner adds them.',
  },
  plot: {
    search: 'Search by name or variety',
    empty: {
      title: 'No fields yet',
      ownerMessage: 'Draw a field on the map, or walk its edge with GPS.',
    },
  },
  plotForm: {
    newTitle: 'New plot',
    name: 'Name',
    code: 'Code',
    codeHint: 'The short code that you or the mill use for this plot.',
    saved: 'Plot saved',
  },
  deletion: {
    title: 'Delete {{name}}?',
    plot: {
      action: 'Delete plot',
      message:
        'Its fields are deleted too, with all their inspections, photos, tasks, estimates and deliveries. This cannot be undone.',
      done: 'Plot deleted',
    },
    field: {
      action: 'Delete field',
      message: 'All its inspections, photos, tasks, estimates and deliveries are deleted too. This cannot be undone.',
      done: 'Field deleted',
    },
  },
};
