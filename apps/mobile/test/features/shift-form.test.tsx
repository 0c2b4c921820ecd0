import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { createTestCompany } from '../../../server/test/factories/companies.ts';
import { launchAppAs, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';
import { fetchWithoutMock, setUpNetworkMock } from '../support/network-mock';

const networkMock = setUpNetworkMock();

/** The phone is in UTC. */
async function openShiftForm({ companyTimeZone }) {
  const { owner } = await createTestCompany(backend, { timeZone: 'Asia/Tokyo' });
  networkMock.use(
    http.get('*/me', async ({ request }) => {
      const body = await (await fetchWithoutMock(request)).text();
      return HttpResponse.json(JSON.parse(body.replaceAll('Asia/Tokyo', companyTimeZone)));
    }),
  );
  await launchAppAs(owner);
  await pressControls('More tab', 'Attendance', /first shift/);
  await screen.findByLabelText(/^Start time, 9:00/);
}

test('names the phone’s time zone if the phone does not know the company’s', async () => {
  await openShiftForm({ companyTimeZone: 'Asia/Unknown' });

  expect(screen.getByText(/^Enter the times in UTC time.*Asia\/Unknown/)).toBeOnTheScreen();
});

test('names no time zone if the company’s applies', async () => {
  await openShiftForm({ companyTimeZone: 'Asia/Tokyo' });

  expect(screen.queryByText(/^Enter the times in/)).not.toBeOnTheScreen();
});
