import { apiKeyInputSchema, type CreatedApiKey } from '@company-manager/contract';
import { useState } from 'react';
import { Share, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRouteMutation } from '../../api/hooks';
import { ActionButton } from '../../components/action-button';
import { BottomBar } from '../../components/bottom-bar';
import { Button } from '../../components/button';
import { DetailHeader } from '../../components/detail-screen';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { Notice } from '../../components/notice';
import { ScrollScreen } from '../../components/scroll-screen';
import { joinDetails, ROLE_LABELS } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { layout } from '../../theme';
import { AccessFields } from '../people/access-fields';
import { formatBranches } from '../people/member-text';

function SecretView({ apiKey }: { apiKey: CreatedApiKey }) {
  const navigation = useAppNavigation();
  return (
    <>
      <ScrollScreen>
        <DetailHeader title={apiKey.name} caption={joinDetails(ROLE_LABELS[apiKey.role], formatBranches(apiKey))} />
        <View style={layout.paddedStack}>
          <Notice tone="warning" message="Copy this key now and keep it secret. It is not shown again." />
          <Text selectable variant="titleMedium">
            {apiKey.secret}
          </Text>
        </View>
      </ScrollScreen>
      <BottomBar>
        <ActionButton
          label="Copy or share"
          icon="content-copy"
          worksOffline
          onPress={() => Share.share({ message: apiKey.secret })}
        />
        <Button label="Done" variant="text" onPress={() => navigation.goBack()} />
      </BottomBar>
    </>
  );
}

export function ApiKeyFormScreen() {
  const form = useSchemaForm(apiKeyInputSchema, { branchIds: [] });
  const id = useClientId();
  const createApiKey = useRouteMutation('createApiKey');
  const [createdKey, setCreatedKey] = useState<CreatedApiKey>();
  if (createdKey) {
    return <SecretView apiKey={createdKey} />;
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Create key"
      onSubmit={(body) => createApiKey.mutateAsync({ body: { ...body, id } })}
      onSaved={setCreatedKey}
    >
      <TextField control={form.control} name="name" label="Name" hint="History shows its changes under this name." />
      <AccessFields />
    </FormScreen>
  );
}
