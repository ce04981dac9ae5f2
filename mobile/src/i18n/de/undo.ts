export const undo = {
  withdraw: {
    action: 'Ups, noch nicht fertig',
    title: 'Zurückholen?',
    message: 'Die Aufgabe kommt wieder auf deine Liste, und du kannst sie fertig machen.',
    photoMessage: 'Die Aufgabe kommt wieder auf deine Liste, und du kannst ein neues Foto machen.',
    confirm: 'Ja, zurückholen',
  },
  approved: {
    action: 'Bestätigung aufheben',
    hint_one: '{{name}} gibt {{count}} Stern zurück. Medaillen bleiben.',
    hint_other: '{{name}} gibt {{count}} Sterne zurück. Medaillen bleiben.',
    done: 'Bestätigung aufgehoben',
  },
  rejected: {
    action: 'Ablehnung aufheben',
    hint: 'Die Aufgabe wartet dann wieder auf deine Prüfung.',
    done: 'Ablehnung aufgehoben',
  },
  spent_one: 'Das geht nicht: {{name}} hat den Stern für diese Aufgabe nicht mehr.',
  spent_other: 'Das geht nicht: {{name}} hat die {{count}} Sterne für diese Aufgabe nicht mehr.',
  expired: 'Eine Bestätigung lässt sich nur am selben Tag aufheben.',
  changed: 'Diese Aufgabe hat sich inzwischen geändert. Schau bitte noch mal.',
};
