import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import type { ServerDependencies } from '#platform/module.ts';
import { ApiError, isApiError, noteSchema, sha256Schema } from '@company-manager/contract';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import { readdir, readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { declineByLink, getSigningRequest, runLinkTransaction, signByLink } from '../signing-links.ts';
import { ERROR_MESSAGES } from './error-messages.ts';

const templates = new Eta({ views: import.meta.dirname, cache: true });
const signBodySchema = v.object({ sha256: sha256Schema, pngBase64: v.string() });
const declineBodySchema = v.object({ reason: noteSchema });

const PAGE_SECURITY_HEADERS = {
  // Helmet's default policy upgrades requests to HTTPS, which breaks a server on a LAN.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      // The file is shown from a blob URL, and a browser's PDF viewer inherits this policy.
      defaultSrc: ["'self'", 'blob:'],
      scriptSrc: ["'self'"],
      styleSrc: ["'unsafe-inline'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
};

/** The page hashes with a library, because `crypto.subtle` is undefined on plain HTTP. */
async function listScripts(): Promise<Map<string, URL>> {
  const hashesDirectory = new URL('.', import.meta.resolve('@noble/hashes/sha2.js'));
  const hashesFileNames = (await readdir(hashesDirectory)).filter((fileName) => fileName.endsWith('.js'));
  return new Map([
    ['client.js', new URL('client.js', import.meta.url)],
    ['vendor/signature-pad.js', new URL(import.meta.resolve('signature_pad'))],
    ...hashesFileNames.map((fileName) => [`vendor/hashes/${fileName}`, new URL(fileName, hashesDirectory)] as const),
  ]);
}

export async function registerSigningPage(server: FastifyInstance, dependencies: ServerDependencies): Promise<void> {
  const scriptUrlByName = await listScripts();

  server.get('/sign', { helmet: PAGE_SECURITY_HEADERS }, async ({ query }, reply) => {
    try {
      const signingRequest = await runLinkTransaction(dependencies, query, getSigningRequest);
      return reply
        .type('text/html')
        .send(templates.render('request', { ...signingRequest, errorMessages: ERROR_MESSAGES }));
    } catch (error) {
      if (!isApiError(error)) {
        throw error;
      }
      const message = ERROR_MESSAGES[error.code] ?? ERROR_MESSAGES.forbidden;
      return reply.status(error.status).type('text/html').send(templates.render('error', { message }));
    }
  });

  server.post('/sign/confirm', async ({ query, body }) => {
    await runLinkTransaction(dependencies, query, (context) =>
      signByLink(context, parseRequestValue(signBodySchema, body)),
    );
    return {};
  });

  server.post('/sign/decline', async ({ query, body }) => {
    await runLinkTransaction(dependencies, query, (context) =>
      declineByLink(context, parseRequestValue(declineBodySchema, body)),
    );
    return {};
  });

  server.get<{ Params: { '*': string } }>('/sign/scripts/*', async ({ params }, reply) => {
    const scriptUrl = scriptUrlByName.get(params['*']);
    if (!scriptUrl) {
      throw new ApiError('not_found');
    }
    return reply.type('text/javascript').send(await readFile(scriptUrl));
  });
}
