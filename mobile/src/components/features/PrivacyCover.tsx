import { useEffect, useState, type ReactElement } from 'react';
import { AppState, View } from 'react-native';

import { Art, HeroBackground } from '../ui';

/** Covers the screen while the app is not active, so that the app switcher does not show it. */
export function PrivacyCover(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => setIsActive(appState === 'active'));
    return () => subscription.remove();
  }, []);

  if (isActive) return null;
  return (
    <View testID="privacy-cover" className="absolute inset-0 items-center justify-center">
      <HeroBackground />
      <Art name="glowing-star" size={160} />
    </View>
  );
}
