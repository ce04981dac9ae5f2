export const pictureMode = {
  title: 'Modo imágenes',
  hint: 'Imágenes grandes y tareas en voz alta, para quien aún no lee.',
  listen: 'Escuchar',
  readAloud: 'Leer en voz alta: {{text}}',
  periods: { morning: 'Mañana', afternoon: 'Tarde', evening: 'Noche' },
};
