import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';
import { Client } from 'pg';

const SERVER_BINARY = path.join(__dirname, '../.build/dev');
const START_TIMEOUT_MS = 60_000;
const LISTENING_PATTERN = /listening.*127\.0\.0\.1:(\d+)/;

interface Mail {
  to: string;
  subject: string;
  text: string;
}

interface Push {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** The dev server on a database and a port of its own. */
export interface Server {
  port: number;
  url: string;
  setClock(instant: string): Promise<void>;
  listMails(): Promise<Mail[]>;
  listPushes(): Promise<Push[]>;
  stop(): Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(String(process.env.DATABASE_URL));
  url.pathname = databaseName;
  return url.toString();
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

async function fetchOk(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response;
}

/** The server binds a free port itself and logs it. A port chosen in advance could be taken by a parallel test. */
async function waitForPort(logPath: string): Promise<number> {
  const readLog = (): string => readFileSync(logPath, 'utf8');
  await expect.poll(readLog, { intervals: [100], timeout: START_TIMEOUT_MS }).toMatch(LISTENING_PATTERN);
  return Number(LISTENING_PATTERN.exec(readLog())?.[1]);
}

export async function startServer(outputDirectory: string): Promise<Server> {
  const databaseName = `tidystar_e2e_${randomUUID().replaceAll('-', '')}`;
  const logPath = path.join(outputDirectory, 'server.log');

  mkdirSync(outputDirectory, { recursive: true });
  const logFile = openSync(logPath, 'w');
  const serverProcess = spawn(SERVER_BINARY, {
    cwd: outputDirectory,
    env: { ...process.env, DATABASE_URL: buildDatabaseUrl(databaseName), HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  const exited = once(serverProcess, 'exit');

  async function stop(): Promise<void> {
    serverProcess.kill('SIGKILL');
    await exited;
    await dropDatabase(databaseName);
  }

  const port = await waitForPort(logPath).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  const url = `http://127.0.0.1:${port}`;

  return {
    port,
    url,
    async setClock(instant) {
      const headers = { 'Content-Type': 'application/json' };
      await fetchOk(`${url}/dev/clock`, { method: 'PUT', headers, body: JSON.stringify({ now: instant }) });
    },
    listMails: async () => (await (await fetchOk(`${url}/dev/mails`)).json()).items,
    listPushes: async () => (await (await fetchOk(`${url}/dev/pushes`)).json()).items,
    stop,
  };
}
