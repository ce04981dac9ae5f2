import { resolveArtKey } from '.';

describe('resolveArtKey', () => {
  it('keeps a key that is in the catalog', () => {
    expect(resolveArtKey('toothbrush', 'task')).toBe('toothbrush');
  });

  it.each([null, undefined, '', 'spaceship', 'constructor'])('returns the default of the kind for %p', (key) => {
    expect(resolveArtKey(key, 'reward')).toBe('gift');
  });
});
