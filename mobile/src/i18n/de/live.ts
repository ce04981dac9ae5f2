export const live = {
  review_pending: 'Eine Aufgabe wartet auf deine Prüfung',
  purchase_to_deliver: 'Eine Belohnung wartet auf die Übergabe',
  device_joined: 'Ein neues Gerät ist deiner Familie beigetreten',
  join_requested: 'Jemand möchte als Elternteil beitreten',
  pin_locked: 'Eine Eltern-PIN wurde nach zu vielen Versuchen gesperrt',
  child_deleted: 'Das Profil eines Kindes wurde gelöscht',
};
