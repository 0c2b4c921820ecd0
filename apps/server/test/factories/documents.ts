import { PNG } from 'pngjs';
import { uploadFile } from './files.ts';

/** Returns a square PNG with a black diagonal. If `isBlank`, every channel of every pixel is `fillByte`. */
export function buildSignaturePng({ isBlank = false, fillByte = 0, size = 40 } = {}) {
  const png = new PNG({ width: size, height: size });
  png.data.fill(fillByte);
  for (let index = 0; index < size && !isBlank; index++) {
    png.data.set([0, 0, 0, 255], (index * size + index) * 4);
  }
  return PNG.sync.write(png);
}

export async function createDocument(server, client, overrides = {}) {
  const fileKey = await uploadFile(server, client);
  return client.callRoute('createDocument', { body: { title: 'Lease', kind: 'contract', fileKey, ...overrides } });
}

export async function createSentDocument(server, client, signers, overrides = {}) {
  const document = await createDocument(server, client, overrides);
  return client.callRoute('sendDocument', { params: document, body: { signers } });
}

/** Uploads a signature as the member of `client`, and returns the input of `signDocument`. */
export async function buildSignInput(server, client, document, { bytes = buildSignaturePng(), ...overrides } = {}) {
  const imageKey = await uploadFile(server, client, { purpose: 'signature', bytes });
  return { params: document, body: { sha256: document.sha256, imageKey, ...overrides } };
}

export async function signDocument(server, client, document, overrides = {}) {
  return client.sendRequest('signDocument', await buildSignInput(server, client, document, overrides));
}

export function extractSigningLink(message) {
  return /^http\S+$/m.exec(message.text)[0];
}
