export const undo = {
  withdraw: {
    action: 'Ups, aún no terminé',
    title: '¿La recuperas?',
    message: 'La tarea vuelve a tu lista para que la termines.',
    photoMessage: 'La tarea vuelve a tu lista y podrás tomar otra foto.',
    confirm: 'Sí, recuperarla',
  },
  approved: {
    action: 'Deshacer aprobación',
    hint_one: 'Le quita {{count}} estrella a {{name}}. Las medallas se quedan.',
    hint_other: 'Le quita {{count}} estrellas a {{name}}. Las medallas se quedan.',
    done: 'Aprobación deshecha',
  },
  rejected: { action: 'Deshacer rechazo', hint: 'Vuelve a tu lista por revisar.', done: 'Rechazo deshecho' },
  spent_one: 'No se puede deshacer: {{name}} ya no tiene la estrella de esta tarea.',
  spent_other: 'No se puede deshacer: {{name}} ya no tiene las {{count}} estrellas de esta tarea.',
  expired: 'Una aprobación solo se puede deshacer el mismo día.',
  changed: 'Esta tarea cambió mientras tanto. Mírala otra vez.',
};
