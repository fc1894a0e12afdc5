import type { AccountEventMap } from '@dayleaf/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import type { Pool, PoolClient } from 'pg';
import { Server } from 'socket.io';
import type { Database } from '../db/database';
import { hashText } from '../hash';
import { findSessionAccountId } from '../modules/auth/repository';

/** Sends Socket.IO events to an account's devices, whichever instance they are connected to. */
export interface AccountEvents {
  emitRevision(accountId: string, revision: number): void;
  emitProfileChanged(accountId: string): void;
  emitTransfersChanged(accountId: string): void;
  disconnectSession(token: string): void;
  disconnectAccount(accountId: string): void;
}

/**
 * The adapter never releases a LISTEN connection that PostgreSQL closed, so each restart would
 * shrink the pool and block shutdown. It uses only these two methods.
 */
function createAdapterPool(pool: Pool): Pool {
  async function connectClient(): Promise<PoolClient> {
    const client = await pool.connect();
    return client.once('end', () => client.release());
  }
  return { query: pool.query.bind(pool), connect: connectClient } as Pool;
}

export function registerAccountEvents(app: FastifyInstance, database: Database): AccountEvents {
  const io = new Server<Record<string, never>, AccountEventMap>(app.server, {
    serveClient: false,
    transports: ['websocket'],
  });

  io.use((socket, next) => {
    const token = String(socket.handshake.auth.token);
    findSessionAccountId(database, token).then(
      async (accountId) => {
        if (!accountId) return next(new Error('unauthorized'));
        await socket.join([accountId, hashText(token)]);
        next();
      },
      () => next(new Error('unavailable')),
    );
  });

  // The adapter holds a connection for LISTEN, which an app that accepts no sockets does not need.
  app.addHook('onListen', async () => {
    io.adapter(
      createAdapter(createAdapterPool(database.$client), {
        errorHandler: (err) => app.log.warn({ err }, 'Socket adapter failed'),
      }),
    );
  });

  // Closing the transports, unlike disconnecting the sockets, makes devices reconnect by themselves.
  app.addHook('preClose', async () => {
    io.engine.close();
    await io.sockets.adapter.close();
  });

  return {
    emitRevision: (accountId, revision) => io.to(accountId).emit('revision', revision),
    emitProfileChanged: (accountId) => io.to(accountId).emit('profileChanged'),
    emitTransfersChanged: (accountId) => io.to(accountId).emit('transfersChanged'),
    disconnectSession: (token) => io.in(hashText(token)).disconnectSockets(true),
    disconnectAccount: (accountId) => io.in(accountId).disconnectSockets(true),
  };
}
