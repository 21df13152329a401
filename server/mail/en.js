const ROLE_NAMES = { owner: 'an owner', technician: 'a field technician', supervisor: 'a supervisor' };

export const EN_MESSAGES = {
  code: ({ code, validMinutes, organizationName, confirmsPassword }) => ({
    subject: 'Your Zafral code',
    paragraphs: [
      'Enter this code in Zafral:',
      code,
      `It works once, for the next ${validMinutes} minutes. Do not share it with anyone.`,
      organizationName && `With it you join “${organizationName}”, which invited you.`,
      confirmsPassword
        ? 'If you did not just type your password, do not use this code: set a new password from the sign-in screen.'
        : 'If you did not ask for it, you can ignore this message.',
    ],
  }),

  invitation: ({ email, inviterEmail, organizationName, role, hasAccount, appUrl }) => ({
    subject: `Join ${organizationName} on Zafral`,
    paragraphs: [
      `${inviterEmail} invited you to join “${organizationName}” on Zafral as ${ROLE_NAMES[role]}.`,
      hasAccount &&
        'You already have a Zafral account, and an account belongs to one organisation. To join this one, first ' +
          'delete your account in Settings, with “Delete my account and data”. If you are the only owner of your ' +
          'organisation, that also deletes all its records, for good.',
      `To join, open Zafral and create an account with this address: ${email}`,
      appUrl,
      'If you were not expecting this invitation, you can ignore it.',
    ],
  }),
};
