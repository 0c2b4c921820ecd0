import { screen, waitFor } from '@testing-library/react-native';
import { buildSignaturePng, createSentDocument, signDocument } from '../../../server/test/factories/documents.ts';
import { PDF_BYTES } from '../../../server/test/factories/files.ts';
import { createTestTeam } from '../../../server/test/factories/workforce.ts';
import { CameraPermissionError } from '../../src/device/files';
import { fillFields, launchAppAs, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';
import { signOnScreen } from '../support/signing';

let team;
let device;

beforeEach(async () => {
  team = await createTestTeam(backend);
});

describe('uploading', () => {
  beforeEach(async () => {
    device = await launchAppAs(team.owner);
    await pressControls('More tab', 'Documents', 'Create first document');
  });

  async function saveFile(bytes) {
    device.files.setNextPickedFile('Lease.pdf', bytes);
    await pressControls('PDF');
    await screen.findByText('Selected: Lease.pdf');
    await pressControls('Save');
  }

  test('shows the progress', async () => {
    device.files.uploadFile.mockImplementationOnce((_file, _url, onProgress) => new Promise(() => onProgress(0.4)));

    await saveFile(PDF_BYTES);

    expect(await screen.findByText('Uploading Lease.pdf: 40%')).toBeOnTheScreen();
  });

  test('Retry attaches the file to the draft that a failed upload left', async () => {
    device.files.uploadFile.mockRejectedValueOnce(new Error('simulated network error'));
    await saveFile(PDF_BYTES);

    await pressControls('Retry');

    await screen.findByLabelText('Open document');
    expect((await team.owner.callRoute('listDocuments')).items).toMatchObject([
      { status: 'draft', fileKey: expect.any(String) },
    ]);
  });

  test('explains a wrong file type', async () => {
    await saveFile(Buffer.from('plain text'));

    expect(await screen.findByText(/This file is not a PDF or a photo/)).toBeOnTheScreen();
  });

  test('refuses a file over 25 MB when it is picked', async () => {
    device.files.pickFile.mockResolvedValueOnce({ uri: 'file:///scan', name: 'Scan.pdf', sizeBytes: 26 * 1024 * 1024 });

    await pressControls('PDF');

    expect(await screen.findByText(/The limit is 25 MB/)).toBeOnTheScreen();
  });

  test('explains a refused camera permission', async () => {
    device.files.pickFile.mockRejectedValueOnce(new CameraPermissionError());

    await pressControls('Camera');

    expect(await screen.findByText(/Allow camera access/)).toBeOnTheScreen();
  });
});

describe('responding', () => {
  beforeEach(async () => {
    await createSentDocument(backend, team.owner, [{ memberId: team.member.id }]);
    device = await launchAppAs(team.employee);
    await pressControls('Documents tab', /^Lease,/, 'Review and sign');
  });

  test('cannot confirm before opening the file', async () => {
    await screen.findByText('You can sign once you have opened it.');

    expect(screen.queryByLabelText('Confirm signature')).not.toBeOnTheScreen();
  });

  test('does not accept a tap as a signature', async () => {
    await signOnScreen({ strokeLength: 2 });

    expect(await screen.findByText('Draw your signature in the box.')).toBeOnTheScreen();
  });

  test('reports a download that differs from the sent file', async () => {
    device.files.downloadFile = (_url, name) => device.files.createFile(name, btoa('altered content'));

    await signOnScreen();

    expect(await screen.findByText(/differs from the one that was sent/)).toBeOnTheScreen();
  });

  test('declines with a reason', async () => {
    await pressControls('Decline to sign');
    await fillFields({ Reason: 'Wrong rent' });
    await pressControls('Decline document');

    expect(await screen.findByLabelText('Sam, Wrong rent, Declined')).toBeOnTheScreen();
  });
});

test('shares a certificate with the escaped title, the hash, the signer and the signature', async () => {
  const document = await createSentDocument(backend, team.owner, [{ memberId: team.member.id }], {
    title: 'Lease <b>',
  });
  await signDocument(backend, team.employee, document);
  device = await launchAppAs(team.employee);

  await pressControls('Documents tab', /^Lease/, 'Share certificate');

  await waitFor(() => expect(device.printer.sharePdf).toHaveBeenCalled());
  const [html] = device.printer.sharePdf.mock.lastCall;
  for (const expectedText of ['Lease &#60;b&#62;', document.sha256, 'Sam', buildSignaturePng().toString('base64')]) {
    expect(html).toContain(expectedText);
  }
});

test('a sent document is withdrawn after a confirmation', async () => {
  await createSentDocument(backend, team.owner, [{ memberId: team.member.id }]);
  await launchAppAs(team.owner);

  await pressControls('More tab', 'Documents', /^Lease,/, 'Withdraw document', 'Withdraw');

  expect(await screen.findByText('Withdrawn by Olivia')).toBeOnTheScreen();
  expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
});
