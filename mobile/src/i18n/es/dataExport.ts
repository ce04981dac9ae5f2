export const dataExport = {
  title: 'Exportar datos',
  stars: {
    title: 'Historial de estrellas',
    description: 'Cada estrella ganada y gastada, para abrir en una hoja de cálculo.',
    share: 'Compartir como CSV',
  },
  data: {
    title: 'Todos los datos',
    description: 'Miembros, tareas, premios, medallas y todo su historial en un archivo.',
    share: 'Compartir como JSON',
  },
  privacy:
    'Los archivos llevan los nombres de tus hijos, así que compártelos con cuidado. Nunca incluyen fotos, contraseñas ni PIN.',
  offline: 'Sin conexión. La necesitas para exportar.',
  failed: 'No pudimos exportar el archivo y no se compartió nada. Inténtalo en un rato.',
};
