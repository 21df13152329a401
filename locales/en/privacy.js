export default {
  title: 'Privacy',
  introduction:
    'Zafral has no advertising and no analytics. Only the members of your organisation, and whoever runs its server, can see its records.',
  sections: { collected: 'What is collected, and why', handling: 'How it is handled' },
  topics: {
    account: { title: 'Email, name and language', text: 'To sign you in, mail you codes and show who recorded what.' },
    position: {
      title: 'Your position',
      text: 'Saved with an inspection, a photo or a boundary that you walk, if you allow it. Your movements are not tracked.',
    },
    photos: { title: 'Photos', text: 'Only those that you add to an inspection, with their time and position.' },
    records: { title: 'Farm records', text: 'Boundaries, work, harvests and workers’ names, to manage the farm.' },
    device: {
      title: 'Your device',
      text: 'Its type and a random code, for notifications. A hash of its IP address is kept briefly, to limit password guessing.',
    },
    transit: {
      title: 'Encrypted on its way',
      text: 'Data travels to the server over HTTPS. This device keeps a copy, so that you can work without signal.',
    },
    deletion: {
      title: 'Yours to delete',
      text: '“Delete my account and data”, in Settings, takes effect at once. The server’s backups keep a copy until they are discarded.',
    },
  },
  deletion: {
    action: 'Delete my account and data',
    introduction: 'This cannot be undone. It deletes:',
    items: {
      account: 'Your account, {{email}}',
      personalData: 'Your photos, and the positions of your inspections',
      organization: '{{name}}, with all its farms, records and photos, since you are its only owner',
      members_one: 'The account of its other member',
      members_other: 'The accounts of its {{count, number}} other members',
      device: 'All your Zafral data on this device',
      deviceWithChanges_one: 'All your Zafral data on this device, with {{count}} unsent change',
      deviceWithChanges_other: 'All your Zafral data on this device, with {{count, number}} unsent changes',
    },
    remainder: {
      account: 'Your farm records stay with the organisation, without your name.',
      organization: 'To keep the organisation, first make another member an owner.',
    },
    confirmationWord: 'delete',
    typeToConfirm: 'Type “{{text}}” to confirm',
    submit: 'Delete permanently',
    done: 'Your account and data were deleted',
  },
};
