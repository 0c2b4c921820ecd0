import { companyInputSchema, type CompanyInput } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { useSessionState } from '../../api/session-hooks';
import { Button } from '../../components/button';
import { DateField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { EmptyState } from '../../components/states';
import { useServices } from '../../services/context';

export function CreateCompanyScreen() {
  const { session, adapters } = useServices();
  const user = useSessionState((state) => state.user);
  const createCompany = useRouteMutation('createCompany');
  const { timeZone, currency } = adapters.regionalSettings;
  const form = useSchemaForm(companyInputSchema, {
    timeZone,
    currency: currency ?? '',
    fiscalStart: `${new Date().getFullYear()}-01-01`,
  });
  const signOutAction = { label: 'Sign out', onPress: () => void session.signOut() };

  async function saveCompany(body: CompanyInput) {
    // If only the refresh failed, a second attempt must not create a second company.
    const company = createCompany.data ?? (await createCompany.mutateAsync({ body }));
    await session.refreshSession();
    await session.selectCompany(company.id);
  }

  if (!user?.canCreateCompany) {
    return (
      <EmptyState
        icon="email-outline"
        title="You need an invitation"
        message={`Ask your company's Owner to invite ${user?.email}.`}
        actions={[signOutAction]}
      />
    );
  }
  return (
    <FormScreen form={form} submitLabel="Create company" onSubmit={saveCompany}>
      <TextField control={form.control} name="name" label="Company name" autoCapitalize="words" />
      <TextField control={form.control} name="ownerName" label="Your name" autoComplete="name" autoCapitalize="words" />
      <TextField
        control={form.control}
        name="currency"
        label="Currency"
        hint="A three-letter code such as EUR. It cannot be changed later."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={3}
      />
      <DateField control={form.control} name="fiscalStart" label="Fiscal year starts on" />
      <TextField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Decides which day a sale or shift belongs to."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button {...signOutAction} variant="text" />
    </FormScreen>
  );
}
