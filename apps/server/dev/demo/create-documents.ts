import { addDays } from '@company-manager/domain';
import type { FastifyInstance } from 'fastify';
import { PNG } from 'pngjs';
import type { DemoCompany } from './create-organisation.ts';

/** Draws a page with grey bars for its lines of text. */
function drawPageImage(): Buffer {
  const image = new PNG({ width: 420, height: 594 });
  image.data.fill(255);
  for (let y = 60; y < 480; y++) {
    if (y % 24 < 8) {
      image.data.fill(Buffer.from([190, 190, 190, 255]), (y * image.width + 48) * 4, (y * image.width + 372) * 4);
    }
  }
  return PNG.sync.write(image);
}

/** Stores a licence that expires soon, and sends each seller a contract to sign. */
export async function createDocuments(
  server: FastifyInstance,
  { owner, shops }: DemoCompany,
  today: string,
): Promise<void> {
  const bytes = drawPageImage();

  async function uploadPage(): Promise<string> {
    const { fileKey, uploadUrl } = await owner.callRoute('createUpload', {
      body: { purpose: 'document', sizeBytes: bytes.length },
    });
    await server.inject({ method: 'PUT', url: uploadUrl, body: bytes });
    return fileKey;
  }

  await owner.callRoute('createDocument', {
    body: {
      title: 'Food trading licence',
      kind: 'licence',
      expiresAt: addDays(today, 20),
      fileKey: await uploadPage(),
    },
  });
  for (const { data, pos, seller } of shops) {
    const document = await owner.callRoute('createDocument', {
      body: {
        title: `Employment contract, ${data.seller.name}`,
        kind: 'contract',
        branchId: pos.branchId,
        fileKey: await uploadPage(),
      },
    });
    await owner.callRoute('sendDocument', { params: document, body: { signers: [{ memberId: seller.memberId }] } });
  }
}
