export const feed = {
  title: 'Novedades',
  filter: 'Ver las novedades de',
  everyone: 'Todos',
  emptyTitle: 'Aún no hay novedades',
  emptyMessage: 'Aquí aparecen las tareas hechas, las medallas y los premios.',
  nextPageError: 'No se cargaron las anteriores.',
  medalEarned: '{{name}} ganó una medalla',
  sentence: {
    completion: '<child/> terminó <subject/>',
    purchase: '<child/> compró <subject/>',
    bonus: '<child/> recibió un extra',
    penalty: '<child/> recibió una penalización',
  },
  history: {
    title: 'Historial de estrellas',
    balanceOf: 'Estrellas de {{name}}',
    balanceAfter: 'Total {{balance}}',
    emptyTitle: 'Aún no hay estrellas',
    emptyMessage: 'Aquí verás cada estrella ganada o gastada.',
    kind: { task: 'Tarea', bonus: 'Extra', penalty: 'Penalización', purchase: 'Premio', refund: 'Devolución' },
  },
};
