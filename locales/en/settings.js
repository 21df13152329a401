export default {
  tabs: { home: 'Home', settings: 'Settings' },
  version: 'Zafral {{version}}',
  needsNetwork: 'You are offline. This needs a connection.',
  organization: {
    title: 'Organisation',
    edit: 'Name and language',
    language: 'Organisation language',
    languageHint: 'Invitations and alerts are written in it.',
  },
  device: {
    title: 'This device',
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'Auto', light: 'Light', dark: 'Dark' },
    sync: 'Sync',
    synced: 'Nothing waiting to be sent',
    unsynced_one: '{{count}} change not sent yet',
    unsynced_other: '{{count}} changes not sent yet',
  },
  account: { title: 'Account', verify: 'Verify or correct your email', verified: 'Your email is verified' },
  profile: {
    title: 'Your profile',
    nameHint: 'Your team sees it on the records that you make.',
    noName: 'Not set yet',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your records stay on the server. Their copy on this device is erased, along with any unsaved forms. You need a connection to sign in again.',
    unsyncedTitle_one: '{{count}} change has not been sent',
    unsyncedTitle_other: '{{count}} changes have not been sent',
    unsyncedMessage:
      'Your team cannot see this work yet. It stays on this device, and is sent the next time that you sign in here.',
    unsyncedConfirm: 'Sign out anyway',
  },
  members: {
    title: 'Members',
    manage: 'Invite people and set their roles',
    self: 'You',
    role: 'Role',
    roleSaved: 'Role saved',
    onlyMember: 'Only you so far. Invite your technicians and supervisors to record their work in the field.',
    selfDemotion: 'If you stop being an owner, only another owner can give you the role back.',
    offline: 'You are offline. This list updates when you reconnect.',
    offlineOwner: 'You are offline. Inviting, changing a role and removing a member need a connection.',
  },
  roleDescriptions: {
    technician: 'Inspects fields and estimates yield.',
    supervisor: 'Records tasks, machine hours and deliveries.',
    owner: 'Also manages farms, fields and members.',
  },
  invite: {
    title: 'Invite a member',
    email: 'Their email',
    submit: 'Send invitation',
    verifyAndSubmit: 'Verify and send invitation',
    sent: 'Invitation sent to {{email}}',
  },
  removal: {
    active: {
      action: 'Remove member',
      title: 'Remove this member?',
      message:
        'The account of {{name}} ends now. Their records and photos stay, but work that their phone has not sent yet will never arrive.',
      done: 'Member removed',
    },
    invited: {
      action: 'Revoke invitation',
      title: 'Revoke this invitation?',
      message: '{{name}} will not be able to join. You can invite them again later.',
      done: 'Invitation revoked',
    },
  },
};
