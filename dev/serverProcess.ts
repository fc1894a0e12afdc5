// Runs the server's production entry point as a process on its own database, for fault tests and benchmarks.
import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { Client, type QueryResultRow } from 'pg';
import type { Account, Session } from '@/shared/api/generated';

const POSTGRES_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/dayleaf_dev';

export interface ServerProcess {
  apiUrl: string;
  child: ChildProcess;
  /** Resolves to the exit code, which is null after SIGKILL. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

export function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(POSTGRES_URL), { pathname: databaseName }).href;
}

export async function connectToDatabase(databaseName: string): Promise<Client> {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  return client;
}

export async function runSql<Row extends QueryResultRow>(
  databaseName: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = await connectToDatabase(databaseName);
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database and returns its name: a copy of `templateName`, or else a newly migrated one. */
export async function createServerDatabase(templateName?: string): Promise<string> {
  const databaseName = `dayleaf_test_${randomUUID().slice(0, 8)}`;
  await runSql(
    'postgres',
    `create database ${databaseName} template ${templateName ?? 'template0'} encoding 'UTF8'`,
  );
  if (!templateName) {
    const env = { ...process.env, DATABASE_URL: getDatabaseUrl(databaseName) };
    await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/migrate.ts'], {
      cwd: 'server',
      env,
    });
  }
  return databaseName;
}

export async function dropServerDatabase(databaseName: string): Promise<void> {
  await runSql('postgres', `drop database ${databaseName} with (force)`);
}

/** Inserts an account and a session, because the production server signs in only through mail. */
export async function insertSession(databaseName: string): Promise<Session> {
  const token = randomUUID();
  const account: Account = {
    id: randomUUID(),
    email: `${randomUUID()}@example.com`,
    displayName: '',
    createdAt: new Date().toISOString(),
  };
  await runSql(
    databaseName,
    'with account as (insert into accounts (id, email) values ($1, $2)) insert into sessions (owner_id, token_hash) values ($1, $3)',
    [account.id, account.email, createHash('sha256').update(token).digest('hex')],
  );
  return { token, account };
}

/** Starts the server on a free loopback port. Its SMTP address is closed unless `environment` names another. */
export async function startServerProcess(
  databaseName: string,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const env = {
    ...process.env,
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'hello@dayleaf.example',
    PUBLIC_URL: 'http://localhost',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...environment,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], {
    cwd: 'server',
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const apiUrl = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at ([^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    child.on('exit', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode} before listening`)),
    );
  });

  async function stopProcess(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    child.kill(signal);
    return (await exit)[0];
  }

  return { apiUrl, child, stopProcess };
}
