import { screen } from '@testing-library/react-native';
import { PDF_BYTES } from '../../../server/test/factories/files.ts';
import { createTestTeam } from '../../../server/test/factories/workforce.ts';
import { launchAppAs, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';
import { signOnScreen } from '../support/signing';

describe('9. Document signing', () => {
  test('is partially signed after the first of two signers, and signed after the second', async () => {
    const { owner, employee } = await createTestTeam(backend);
    const device = await launchAppAs(owner);
    device.files.setNextPickedFile('Lease.pdf', PDF_BYTES);
    await pressControls('More tab', 'Documents', 'Create first document', 'PDF');
    await screen.findByText('Selected: Lease.pdf');
    await pressControls('Save', 'Send for signing', 'Add person', /^Olivia, Owner/, 'Add person', /^Sam,/, 'Send');

    await pressControls('Review and sign');
    await signOnScreen();
    expect(await screen.findByText('Partially signed')).toBeOnTheScreen();

    await screen.unmount();
    await launchAppAs(employee);
    await pressControls('Documents tab', /^Lease,.*For you to sign$/, 'Review and sign');
    await signOnScreen();
    expect(await screen.findByText('Everyone has signed')).toBeOnTheScreen();
    expect((await owner.callRoute('listDocuments')).items).toMatchObject([{ status: 'signed' }]);
  });
});
