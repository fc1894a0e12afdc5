import { randomBytes } from 'node:crypto';
import * as appearance from '@dayleaf/core/appearance';
import view from '@fastify/view';
import { Eta } from 'eta';
import type { FastifyInstance, FastifyReply } from 'fastify';
import feather from 'feather-icons';
import { VIEWS_DIRECTORY } from '../../../views-directory';

const NONCE_BYTE_COUNT = 16;

const ICON_NAMES = [
  ...appearance.BADGE_ICONS,
  'check',
  'chevron-down',
  'chevron-right',
  'columns',
  'eye',
  'layers',
  'layout',
  'lock',
] as const;

export async function registerTemplates(app: FastifyInstance): Promise<void> {
  await app.register(view, {
    engine: { eta: new Eta() },
    root: VIEWS_DIRECTORY,
    // Without the cache that this turns on, a template is read and compiled once per element.
    production: true,
    defaultContext: { appearance, icons: ICON_NAMES.map((name) => feather.icons[name]) },
  });
}

/** Renders `template` under a policy that allows no script, and no style but the server's own. */
export function sendPage(reply: FastifyReply, template: string, values: object): FastifyReply {
  const nonce = randomBytes(NONCE_BYTE_COUNT).toString('base64');
  reply.helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'", `'nonce-${nonce}'`],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  return reply.view(template, { ...values, nonce });
}
