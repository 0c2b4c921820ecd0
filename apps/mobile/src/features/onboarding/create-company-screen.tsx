import { companyInputSchema, type CompanyInput } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { useSessionState } from '../../api/session-hooks';
import { Button } from '../../components/button';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/context';
import { CalendarFields } from './calendar-fields';
import { CurrencyField } from './currency-field';

export function CreateCompanyScreen() {
  const { session, adapters } = useServices();
  const navigation = useAppNavigation();
  const hasCompany = useSessionState((state) => state.companyId !== null);
  const id = useClientId();
  const createCompany = useRouteMutation('createCompany');
  const { timeZone, currency } = adapters.regionalSettings;
  const form = useSchemaForm(companyInputSchema, {
    timeZone,
    currency: currency ?? '',
    fiscalStart: `${new Date().getFullYear()}-01-01`,
  });

  async function saveCompany(body: CompanyInput) {
    const company = await createCompany.mutateAsync({ body: { ...body, id } });
    await session.refreshSession();
    await session.selectCompany(company.id);
  }

  return (
    <FormScreen form={form} submitLabel="Create company" onSubmit={saveCompany}>
      <TextField control={form.control} name="name" label="Company name" autoCapitalize="words" />
      <TextField control={form.control} name="ownerName" label="Your name" autoComplete="name" autoCapitalize="words" />
      <CurrencyField />
      <CalendarFields />
      {!hasCompany && (
        <>
          <Button
            label="Join a company instead"
            variant="text"
            onPress={() => navigation.navigate('CompanyList', undefined, { pop: true })}
          />
          <Button label="Sign out" variant="text" onPress={() => void session.signOut()} />
        </>
      )}
    </FormScreen>
  );
}
