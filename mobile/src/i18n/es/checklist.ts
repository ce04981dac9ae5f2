export const checklist = {
  title: 'Pasos',
  progress: '{{tickedCount}} de {{totalCount}}',
  remaining_one: 'Falta {{count}} paso',
  remaining_other: 'Faltan {{count}} pasos',
  editor: {
    hint: 'Divide la tarea en hasta {{max}} pasos. «Listo» se activa con el último.',
    step: 'Paso {{number}}',
    add: 'Añadir un paso',
    remove: 'Quitar el paso {{number}}',
  },
};
