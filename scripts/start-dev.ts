// Starts the dev server, Metro for phones and the browser preview, and stops all three when one exits.
import './load-env';

import concurrently from 'concurrently';
import { lanNetwork } from 'lan-network';
import which from 'which';

async function startDev(): Promise<void> {
  if (!(await which('go', { nothrow: true }))) {
    console.error('Go was not found on PATH. Install Go 1.26 and run this command again.');
    process.exit(1);
  }

  const { PORT, METRO_PORT, PREVIEW_PORT, EXPO_PUBLIC_API_URL } = process.env;
  const phoneApiUrl = EXPO_PUBLIC_API_URL ?? `http://${(await lanNetwork()).address}:${PORT}`;
  console.log('Compiling the server. The first build takes a few minutes.');
  console.log(`API for phones: ${phoneApiUrl}`);
  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);

  const { result } = concurrently(
    [
      { name: 'server', command: 'go -C backend run ./dev' },
      {
        name: 'preview',
        command: `npm start --silent -w mobile-dev -- --port ${PREVIEW_PORT}`,
        env: { EXPO_PUBLIC_API_URL: `http://localhost:${PORT}`, BROWSER: 'none' },
      },
      {
        name: 'phone',
        command: `npm --prefix mobile start --silent -- --port ${METRO_PORT}`,
        env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
        // Expo prints its QR code only when it is attached to the terminal.
        raw: true,
      },
    ],
    { killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  // concurrently has already printed which command failed.
  await result.catch(() => process.exit(1));
}

void startDev();
