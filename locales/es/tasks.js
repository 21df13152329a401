export default {
  overdue: 'Atrasada',
  areaProgress: '{{doneHa, number}} de {{plannedHa, number}} ha',
  progress: { title: 'Avance' },
};
