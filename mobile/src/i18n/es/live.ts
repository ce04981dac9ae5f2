export const live = {
  review_pending: 'Hay una tarea lista para revisar',
  purchase_to_deliver: 'Hay un premio nuevo por entregar',
  device_joined: 'Un dispositivo nuevo se unió a tu familia',
  join_requested: 'Alguien quiere unirse como adulto',
  pin_locked: 'Se bloqueó un PIN tras demasiados intentos',
  child_deleted: 'Se eliminó el perfil de un niño',
};
