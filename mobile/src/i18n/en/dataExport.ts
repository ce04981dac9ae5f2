export const dataExport = {
  title: 'Export data',
  stars: {
    title: 'Star history',
    description: 'Every star earned and spent, ready to open in a spreadsheet.',
    share: 'Share as CSV',
  },
  data: {
    title: 'All family data',
    description: 'Members, tasks, rewards, medals and their whole history in one file.',
    share: 'Share as JSON',
  },
  privacy:
    "The files hold your children's names, so share them with care. Photos, passwords and PINs are never included.",
  offline: "You're offline. Exporting needs a connection.",
  failed: "We couldn't export the file, so nothing was shared. Please try again in a while.",
} as const;
