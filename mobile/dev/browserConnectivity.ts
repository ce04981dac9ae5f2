import type { Connectivity } from '../src/device/types';

const POLL_INTERVAL_MS = 2000;

export function createBrowserConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();

  async function checkReachability(): Promise<void> {
    const response = await fetch(`${apiUrl}/healthz`, { method: 'HEAD', cache: 'no-store' }).catch(() => null);
    listeners.forEach((listener) => listener(response?.ok ?? false));
  }

  window.addEventListener('online', checkReachability);
  window.addEventListener('offline', checkReachability);
  setInterval(checkReachability, POLL_INTERVAL_MS);

  return {
    subscribe(listener) {
      listeners.add(listener);
      void checkReachability();
      return () => listeners.delete(listener);
    },
    refresh: checkReachability,
  };
}
