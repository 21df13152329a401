export default {
  tabs: { home: 'Inicio', settings: 'Ajustes' },
  version: 'Zafral {{version}}',
  needsNetwork: 'No tienes conexión, y esto la necesita.',
  organization: {
    title: 'Organización',
    edit: 'Nombre e idioma',
    language: 'Idioma de la organización',
    languageHint: 'Las invitaciones y las alertas se escriben en este idioma.',
  },
  device: {
    title: 'Este dispositivo',
    language: 'Idioma',
    theme: 'Tema',
    themes: { system: 'Auto', light: 'Claro', dark: 'Oscuro' },
    sync: 'Sincronización',
    synced: 'No hay nada por enviar',
    unsynced_one: '{{count}} cambio sin enviar',
    unsynced_other: '{{count}} cambios sin enviar',
  },
  account: { title: 'Cuenta', verify: 'Verifica o corrige tu correo', verified: 'Tu correo está verificado' },
  profile: {
    title: 'Tu perfil',
    nameHint: 'Tu equipo lo ve en los registros que haces.',
    noName: 'Aún no lo has escrito',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus registros quedan en el servidor. Su copia en este dispositivo se borra, junto con los formularios sin guardar. Necesitas conexión para volver a entrar.',
    unsyncedTitle_one: 'Hay {{count}} cambio sin enviar',
    unsyncedTitle_other: 'Hay {{count}} cambios sin enviar',
    unsyncedMessage:
      'Tu equipo aún no puede ver este trabajo. Queda en este dispositivo y se enviará la próxima vez que inicies sesión aquí.',
    unsyncedConfirm: 'Cerrar sesión de todos modos',
  },
  members: {
    title: 'Miembros',
    manage: 'Invita personas y asigna sus roles',
    self: 'Tú',
    role: 'Rol',
    roleSaved: 'Rol guardado',
    onlyMember:
      'Por ahora solo estás tú. Invita a tus técnicos y supervisores para que registren su trabajo en el campo.',
    selfDemotion: 'Si dejas de ser propietario, solo otro propietario podrá devolverte el rol.',
    offline: 'No tienes conexión. Esta lista se actualiza cuando vuelva.',
    offlineOwner: 'No tienes conexión. La necesitas para invitar, cambiar un rol o quitar a un miembro.',
  },
  roleDescriptions: {
    technician: 'Monitorea tablones y estima el rendimiento.',
    supervisor: 'Registra labores, horas de máquina y entregas.',
    owner: 'Además administra fincas, tablones y miembros.',
  },
  invite: {
    title: 'Invitar a un miembro',
    email: 'Su correo electrónico',
    submit: 'Enviar invitación',
    verifyAndSubmit: 'Verificar y enviar invitación',
    sent: 'Invitación enviada a {{email}}',
  },
  removal: {
    active: {
      action: 'Quitar miembro',
      title: '¿Quitar a este miembro?',
      message:
        'La cuenta de {{name}} termina ahora. Sus registros y fotos se conservan, pero el trabajo que su teléfono aún no haya enviado no llegará.',
      done: 'Se quitó al miembro',
    },
    invited: {
      action: 'Anular invitación',
      title: '¿Anular esta invitación?',
      message: '{{name}} ya no podrá unirse. Puedes enviarle otra invitación más adelante.',
      done: 'Invitación anulada',
    },
  },
};
