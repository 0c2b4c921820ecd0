export const PDF_BYTES = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

/** Sends a request to a signed URL of the in-process test server or of the app tests' `backend`. */
export async function requestSignedUrl(server, url, { method = 'GET', body, headers } = {}) {
  if (!server.fastify) {
    return fetch(url, { method, body, headers });
  }
  const response = await server.fastify.inject({ method, url, body, headers });
  return new Response(response.rawPayload, { status: response.statusCode, headers: response.headers });
}

/** Uploads `bytes` as the member of `client`, and returns the unconfirmed file key. */
export async function uploadFile(server, client, { purpose = 'document', bytes = PDF_BYTES } = {}) {
  const { fileKey, uploadUrl } = await client.callRoute('createUpload', { body: { purpose, sizeBytes: bytes.length } });
  const response = await requestSignedUrl(server, uploadUrl, { method: 'PUT', body: Buffer.from(bytes) });
  if (!response.ok) {
    throw new Error(`upload responded with status ${response.status}: ${await response.text()}`);
  }
  return fileKey;
}
