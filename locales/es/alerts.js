export default {
  title: 'Alertas',
  allFarms: 'Todas las fincas',
  states: {
    label: 'Mostrar',
    open: 'Abiertas ({{alertCount, number}})',
    acknowledged: 'Vistas ({{alertCount, number}})',
  },
  reason: {
    gap_one: 'Lleva {{count}} día sin monitoreo',
    gap_other: 'Lleva {{count, number}} días sin monitoreo',
    neverInspected_one: 'Lleva {{count}} día sin su primer monitoreo',
    neverInspected_other: 'Lleva {{count, number}} días sin su primer monitoreo',
    overdue: '«{{title}}» venció {{when}}',
    resolved: 'Resuelta. No queda nada por hacer.',
  },
  inspect: 'Monitorear',
  openTask: 'Ver labor',
  acknowledge: 'Marcar vista',
  acknowledged_one: 'Alerta marcada como vista',
  acknowledged_other: '{{count, number}} alertas marcadas como vistas',
  select: 'Seleccionar',
  selectedCount_one: '{{count}} seleccionada',
  selectedCount_other: '{{count, number}} seleccionadas',
  acknowledgeSelection: 'Marcar como vistas',
  empty: {
    open: {
      title: 'Sin alertas abiertas',
      message:
        'Cada día a las {{time}}, Zafral busca labores atrasadas y tablones con más de {{inspectionGapDays}} días sin monitoreo.',
    },
    acknowledged: {
      title: 'Sin alertas vistas',
      message: 'Una alerta vista queda aquí hasta que se resuelva su causa.',
    },
  },
  notified: {
    title: 'De tu notificación',
    missing: 'Esta alerta aún no llega a este dispositivo, o se eliminó su tablón o su labor.',
  },
  group: {
    title_one: '{{count}} alerta nueva',
    title_other: '{{count, number}} alertas nuevas',
    more_one: 'y {{count}} más',
    more_other: 'y {{count, number}} más',
  },
  notifications: {
    title: 'Notificaciones',
    prompt: 'Recibe una notificación cuando se abra una alerta.',
    enable: 'Activar',
    granted: 'Activadas en este dispositivo',
    undetermined: 'Desactivadas. Actívalas en este dispositivo.',
    denied: 'Bloqueadas en los ajustes de este dispositivo. Las alertas siguen en la app.',
    unsupported: 'No disponibles en este navegador. Las alertas siguen en la app.',
  },
  threshold: {
    title: 'Umbral de alerta',
    summary: 'Más de {{inspectionGapDays}} días sin monitoreo',
    label: 'Días sin monitoreo',
    hint: 'De {{min}} a {{max}}, para todas las fincas. El tablón que los supere recibe una alerta a las {{time}}, hora de la finca.',
  },
};
