export default {
  title: 'Privacidad',
  introduction:
    'Zafral no tiene publicidad ni analítica. Solo los miembros de tu organización, y quien administra su servidor, pueden ver sus registros.',
  sections: { collected: 'Qué se recopila y para qué', handling: 'Cómo se maneja' },
  topics: {
    account: {
      title: 'Correo, nombre e idioma',
      text: 'Para iniciar tu sesión, enviarte códigos y mostrar quién registró cada cosa.',
    },
    position: {
      title: 'Tu ubicación',
      text: 'Se guarda con un monitoreo, una foto o un lindero que recorras, si lo permites. No se rastrean tus movimientos.',
    },
    photos: { title: 'Fotos', text: 'Solo las que agregas a un monitoreo, con su hora y su ubicación.' },
    records: {
      title: 'Registros de la finca',
      text: 'Linderos, labores, cosechas y nombres de trabajadores, para administrar la finca.',
    },
    device: {
      title: 'Tu dispositivo',
      text: 'Su tipo y un código al azar, para las notificaciones. Una huella de su dirección IP se guarda por poco tiempo, para limitar los intentos de adivinar contraseñas.',
    },
    transit: {
      title: 'Cifrado en el camino',
      text: 'Los datos viajan al servidor por HTTPS. Este dispositivo guarda una copia, para que trabajes sin señal.',
    },
    deletion: {
      title: 'Puedes eliminarlo',
      text: '«Eliminar mi cuenta y mis datos», en Ajustes, actúa de inmediato. Los respaldos del servidor conservan una copia hasta que se descarten.',
    },
  },
  deletion: {
    action: 'Eliminar mi cuenta y mis datos',
    introduction: 'No se puede deshacer. Se elimina:',
    items: {
      account: 'Tu cuenta, {{email}}',
      personalData: 'Tus fotos y las ubicaciones de tus monitoreos',
      organization: '{{name}}, con todas sus fincas, registros y fotos, porque eres su único propietario',
      members_one: 'La cuenta de su otro miembro',
      members_other: 'Las cuentas de sus otros {{count, number}} miembros',
      device: 'Todos tus datos de Zafral en este dispositivo',
      deviceWithChanges_one: 'Todos tus datos de Zafral en este dispositivo, con {{count}} cambio sin enviar',
      deviceWithChanges_other:
        'Todos tus datos de Zafral en este dispositivo, con {{count, number}} cambios sin enviar',
    },
    remainder: {
      account: 'Tus registros de la finca quedan en la organización, sin tu nombre.',
      organization: 'Para conservar la organización, primero nombra propietario a otro miembro.',
    },
    confirmationWord: 'eliminar',
    typeToConfirm: 'Escribe «{{text}}» para confirmar',
    submit: 'Eliminar para siempre',
    done: 'Tu cuenta y tus datos se eliminaron',
  },
};
