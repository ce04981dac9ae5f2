export const checklist = {
  title: 'Schritte',
  progress: '{{tickedCount}} von {{totalCount}}',
  remaining_one: 'Noch {{count}} Schritt',
  remaining_other: 'Noch {{count}} Schritte',
  editor: {
    hint: 'Teile die Aufgabe in bis zu {{max}} Schritte. „Fertig“ geht erst nach dem letzten.',
    step: 'Schritt {{number}}',
    add: 'Schritt hinzufügen',
    remove: 'Schritt {{number}} entfernen',
  },
};
