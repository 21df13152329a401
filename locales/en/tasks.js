export default {
  overdue: 'Overdue',
  areaProgress: '{{doneHa, number}} of {{plannedHa, number}} ha',
  progress: { title: 'Progress' },
};
