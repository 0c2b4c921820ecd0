import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { fileRoutes } from '@company-manager/contract';
import { sendDownload } from './downloads.ts';
import { deleteUnconfirmedFilesJob } from './jobs.ts';
import { createUpload, receiveUpload } from './uploads.ts';

export const filesModule: ServerModule = {
  routes: bindRoutes(fileRoutes, {
    createUpload: (context, { body }) => createUpload(context, body),
  }),
  jobs: [deleteUnconfirmedFilesJob],
  registerRawRoutes(server, dependencies) {
    // The handler reads the body as a stream, whatever its declared type.
    server.removeAllContentTypeParsers();
    server.addContentTypeParser('*', (_request, _payload, done) => done(null));

    server.put('/files', ({ query, raw }) =>
      // A refused body is drained instead of destroyed, so that the client receives the error.
      receiveUpload(dependencies, query, raw.iterator({ destroyOnReturn: false })).finally(() => raw.resume()),
    );
    server.get('/files', ({ query }, reply) => sendDownload(dependencies.services, query, reply));
  },
};
