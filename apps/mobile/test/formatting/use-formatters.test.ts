import { renderHook } from '@testing-library/react-native';
import { createElement } from 'react';
import { MembershipContext } from '../../src/api/session-hooks';
import { useFormatters } from '../../src/formatting/use-formatters';
import { ServicesContext } from '../../src/services/context';

async function renderFormatters({ companyTimeZone, phoneTimeZone }) {
  const services = { adapters: { regionalSettings: { locale: 'en-GB', timeZone: phoneTimeZone } } };
  const membership = { company: { currency: 'EUR', timeZone: companyTimeZone } };
  const wrapper = ({ children }) =>
    createElement(
      ServicesContext,
      { value: services },
      createElement(MembershipContext, { value: membership }, children),
    );
  return (await renderHook(useFormatters, { wrapper })).result.current;
}

test.each([
  { companyTimeZone: 'Asia/Tokyo', phoneTimeZone: 'Europe/Berlin', expectedText: '9 Jan 2027, 5:00' },
  { companyTimeZone: 'Asia/Unknown', phoneTimeZone: 'Europe/Berlin', expectedText: '8 Jan 2027, 21:00' },
  { companyTimeZone: 'Asia/Unknown', phoneTimeZone: 'Europe/Unknown', expectedText: '8 Jan 2027, 20:00' },
])(
  '20:00 UTC reads "$expectedText" for a company in $companyTimeZone on a phone in $phoneTimeZone',
  async ({ expectedText, ...timeZones }) => {
    const { formatDateTime } = await renderFormatters(timeZones);

    expect(formatDateTime('2027-01-08T20:00:00Z')).toBe(expectedText);
  },
);
