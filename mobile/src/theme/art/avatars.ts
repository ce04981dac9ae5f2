import type { ArtEntry } from './types';

export const avatarArt = {
  fox: { source: require('@lobehub/fluent-emoji-3d/assets/1f98a.webp'), tint: 'tint-orange' },
  panda: { source: require('@lobehub/fluent-emoji-3d/assets/1f43c.webp'), tint: 'tint-green' },
  owl: { source: require('@lobehub/fluent-emoji-3d/assets/1f989.webp'), tint: 'tint-purple' },
  bear: { source: require('@lobehub/fluent-emoji-3d/assets/1f43b.webp'), tint: 'tint-blue' },
  cat: { source: require('@lobehub/fluent-emoji-3d/assets/1f431.webp'), tint: 'tint-pink' },
  puppy: { source: require('@lobehub/fluent-emoji-3d/assets/1f436.webp'), tint: 'tint-yellow' },
  rabbit: { source: require('@lobehub/fluent-emoji-3d/assets/1f430.webp'), tint: 'tint-pink' },
  lion: { source: require('@lobehub/fluent-emoji-3d/assets/1f981.webp'), tint: 'tint-yellow' },
  tiger: { source: require('@lobehub/fluent-emoji-3d/assets/1f42f.webp'), tint: 'tint-orange' },
  koala: { source: require('@lobehub/fluent-emoji-3d/assets/1f428.webp'), tint: 'tint-blue' },
  frog: { source: require('@lobehub/fluent-emoji-3d/assets/1f438.webp'), tint: 'tint-green' },
  monkey: { source: require('@lobehub/fluent-emoji-3d/assets/1f435.webp'), tint: 'tint-yellow' },
  penguin: { source: require('@lobehub/fluent-emoji-3d/assets/1f427.webp'), tint: 'tint-blue' },
  unicorn: { source: require('@lobehub/fluent-emoji-3d/assets/1f984.webp'), tint: 'tint-purple' },
  octopus: { source: require('@lobehub/fluent-emoji-3d/assets/1f419.webp'), tint: 'tint-pink' },
  dinosaur: { source: require('@lobehub/fluent-emoji-3d/assets/1f996.webp'), tint: 'tint-green' },
  pig: { source: require('@lobehub/fluent-emoji-3d/assets/1f437.webp'), tint: 'tint-blue' },
  chick: { source: require('@lobehub/fluent-emoji-3d/assets/1f425.webp'), tint: 'tint-orange' },
} satisfies Record<string, ArtEntry>;
