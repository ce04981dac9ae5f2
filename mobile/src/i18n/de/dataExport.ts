export const dataExport = {
  title: 'Daten exportieren',
  stars: {
    title: 'Sterne-Verlauf',
    description: 'Jeder verdiente und ausgegebene Stern, als Tabelle.',
    share: 'Als CSV teilen',
  },
  data: {
    title: 'Alle Familiendaten',
    description: 'Mitglieder, Aufgaben, Belohnungen, Medaillen und ihr ganzer Verlauf in einer Datei.',
    share: 'Als JSON teilen',
  },
  privacy:
    'Die Dateien enthalten die Namen deiner Kinder, teile sie also mit Bedacht. Fotos, Passwörter und PINs sind nie dabei.',
  offline: 'Du bist offline. Der Export braucht Internet.',
  failed: 'Der Export hat nicht geklappt, es wurde nichts geteilt. Versuch es bitte später noch mal.',
};
