import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { ApiError, fileRoutes } from '@company-manager/contract';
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

    server.put('/files', async ({ query, raw }) => {
      try {
        return await receiveUpload(dependencies, query, raw.iterator({ destroyOnReturn: false }));
      } catch (error) {
        // A refused body is drained instead of destroyed, so that the client receives the error.
        raw.resume();
        // A client that disconnects is not a server failure.
        throw raw.readableAborted ? new ApiError('file_incomplete') : error;
      }
    });
    server.get('/files', ({ query }, reply) => sendDownload(dependencies.services, query, reply));
  },
};
