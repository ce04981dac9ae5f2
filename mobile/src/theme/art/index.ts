import { avatarArt } from './avatars';
import { decorationArt } from './decorations';
import { rewardArt } from './rewards';
import { taskArt } from './tasks';
import type { ArtEntry } from './types';

const catalog = { ...avatarArt, ...taskArt, ...rewardArt, ...decorationArt };

type AvatarKey = keyof typeof avatarArt;
export type TaskArtKey = keyof typeof taskArt;
export type RewardArtKey = keyof typeof rewardArt;
export type ArtKey = keyof typeof catalog;
export type ArtKind = 'avatar' | 'task' | 'reward';

export const artKeysByKind = {
  avatar: Object.keys(avatarArt) as AvatarKey[],
  task: Object.keys(taskArt) as TaskArtKey[],
  reward: Object.keys(rewardArt) as RewardArtKey[],
};

export const defaultArtKeys = { avatar: 'fox', task: 'sparkles', reward: 'gift' } as const;

function isArtKey(key: string): key is ArtKey {
  return Object.hasOwn(catalog, key);
}

/** Maps a key from the server to a catalog key. A missing or unknown `key` yields the default of `kind`. */
export function resolveArtKey(key: string | null | undefined, kind: ArtKind): ArtKey {
  return key && isArtKey(key) ? key : defaultArtKeys[kind];
}

export function getArt(key: ArtKey): ArtEntry {
  return catalog[key];
}
