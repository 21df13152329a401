export default {
  title: 'Alerts',
  allFarms: 'All farms',
  states: {
    label: 'Show',
    open: 'Open ({{alertCount, number}})',
    acknowledged: 'Acknowledged ({{alertCount, number}})',
  },
  reason: {
    gap_one: 'No inspection for {{count}} day',
    gap_other: 'No inspection for {{count, number}} days',
    neverInspected_one: 'Never inspected in {{count}} day',
    neverInspected_other: 'Never inspected in {{count, number}} days',
    overdue: '“{{title}}” was due {{when}}',
    resolved: 'Resolved. There is nothing left to do.',
  },
  inspect: 'Inspect',
  openTask: 'Open task',
  acknowledge: 'Acknowledge',
  acknowledged_one: 'Alert acknowledged',
  acknowledged_other: '{{count, number}} alerts acknowledged',
  select: 'Select',
  selectedCount_one: '{{count}} selected',
  selectedCount_other: '{{count, number}} selected',
  acknowledgeSelection: 'Acknowledge selected',
  empty: {
    open: {
      title: 'No open alerts',
      message:
        'Every day at {{time}}, Zafral looks for overdue tasks and for fields with no inspection in over {{inspectionGapDays}} days.',
    },
    acknowledged: {
      title: 'No acknowledged alerts',
      message: 'An acknowledged alert stays here until its cause is gone.',
    },
  },
  notified: {
    title: 'From your notification',
    missing: 'This alert has not reached this device yet, or its field or task was deleted.',
  },
  group: {
    title_one: '{{count}} new alert',
    title_other: '{{count, number}} new alerts',
    more_one: 'and {{count}} more',
    more_other: 'and {{count, number}} more',
  },
  notifications: {
    title: 'Notifications',
    prompt: 'Get a notification when a new alert opens.',
    enable: 'Turn on',
    granted: 'On for this device',
    undetermined: 'Off. Turn them on for this device.',
    denied: 'Blocked in this device’s settings. Alerts still show in the app.',
    unsupported: 'Not available in this browser. Alerts still show in the app.',
  },
  threshold: {
    title: 'Alert threshold',
    summary: 'Over {{inspectionGapDays}} days without an inspection',
    label: 'Days without an inspection',
    hint: 'From {{min}} to {{max}}, for every farm. A field that goes longer gets an alert at {{time}}, farm time.',
  },
};
