// Runs a production server for the app's Jest and Playwright suites, which start this file with fork().
// It sends { serverUrl, inboxUrl } to the parent, and cleans up when the parent disconnects.
import { exitOnStartupError } from '#platform/startup-error.ts';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createTemporaryInstallation } from '../../dev/server-process.ts';

const installation = await createTemporaryInstallation().catch(exitOnStartupError);
const { url: serverUrl } = await installation.startProcess({
  onLogLine: (line) => line.includes('"level":50') && console.error(line),
});

const inboxServer = createServer((_request, response) => {
  // A test process whose event loop is blocked for Node's 5-second idle timeout would reuse a closed connection.
  response.setHeader('Connection', 'close');
  response.end(JSON.stringify(installation.mailer.messages));
});
await once(inboxServer.listen(0, '127.0.0.1'), 'listening');

process.send({ serverUrl, inboxUrl: `http://127.0.0.1:${inboxServer.address().port}` });
await Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
await installation.dispose();
process.exit();
