export const feed = {
  title: 'Neuigkeiten',
  filter: 'Neuigkeiten zeigen von',
  everyone: 'Alle',
  emptyTitle: 'Noch nichts Neues',
  emptyMessage: 'Hier erscheinen erledigte Aufgaben, Medaillen und Belohnungen.',
  nextPageError: 'Ältere Einträge wurden nicht geladen.',
  medalEarned: 'Eine Medaille für {{name}}',
  sentence: {
    completion: '<child/> hat <subject/> erledigt',
    purchase: '<child/> hat <subject/> gekauft',
    bonus: '<child/> bekam einen Bonus',
    penalty: '<child/> bekam einen Abzug',
  },
  history: {
    title: 'Sterne-Verlauf',
    balanceOf: 'Sterne von {{name}}',
    balanceAfter: 'Stand {{balance}}',
    emptyTitle: 'Noch keine Sterne',
    emptyMessage: 'Hier steht jeder verdiente und ausgegebene Stern.',
    kind: { task: 'Aufgabe', bonus: 'Bonus', penalty: 'Abzug', purchase: 'Belohnung', refund: 'Erstattung' },
  },
};
