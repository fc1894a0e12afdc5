import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { getDatabaseUrl, runSql } from '@/dev/serverProcess';

/**
 * Makes PostgreSQL appear to restart for one server, without restarting the PostgreSQL that other
 * tests share: its connections are terminated as in a shutdown, and new ones are refused.
 */
export async function startPostgresProxy(databaseName: string) {
  const url = new URL(getDatabaseUrl(databaseName));
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const proxy = createServer((socket) =>
    pipeline(socket, connect(target), socket, () => socket.destroy()),
  ).unref();
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();
  url.host = `127.0.0.1:${port}`;

  return {
    databaseUrl: url.href,
    stopPostgres: async () => {
      proxy.close();
      await runSql(
        'postgres',
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
        [databaseName],
      );
    },
    startPostgres: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
  };
}
