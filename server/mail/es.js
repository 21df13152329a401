const ROLE_NAMES = { owner: 'propietario', technician: 'técnico de campo', supervisor: 'supervisor' };

export const ES_MESSAGES = {
  code: ({ code, validMinutes, organizationName, confirmsPassword }) => ({
    subject: 'Tu código de Zafral',
    paragraphs: [
      'Escribe este código en Zafral:',
      code,
      `Sirve una sola vez, durante los próximos ${validMinutes} minutos. No lo compartas con nadie.`,
      organizationName && `Con él te unes a «${organizationName}», que te invitó.`,
      confirmsPassword
        ? 'Si no acabas de escribir tu contraseña, no uses este código: crea otra desde la pantalla de inicio de sesión.'
        : 'Si no lo pediste, puedes ignorar este mensaje.',
    ],
  }),

  invitation: ({ email, inviterEmail, organizationName, role, hasAccount, appUrl }) => ({
    subject: `Únete a ${organizationName} en Zafral`,
    paragraphs: [
      `${inviterEmail} te invitó a unirte a «${organizationName}» en Zafral como ${ROLE_NAMES[role]}.`,
      hasAccount &&
        'Ya tienes una cuenta de Zafral, y cada cuenta pertenece a una sola organización. Para unirte a esta, ' +
          'primero elimina tu cuenta en Ajustes, con «Eliminar mi cuenta y mis datos». Si eres el único propietario ' +
          'de tu organización, eso también borra todos sus registros para siempre.',
      `Para unirte, abre Zafral y crea una cuenta con esta dirección: ${email}`,
      appUrl,
      'Si no esperabas esta invitación, puedes ignorarla.',
    ],
  }),
};
