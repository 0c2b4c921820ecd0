import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useMembership } from '../../api/session-hooks';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { layout } from '../../theme';
import { getDisclosureText } from './sharing-text';

export function ConsentSheet({ onDecide, onClose }: { onDecide: (isAgreed: boolean) => void; onClose: () => void }) {
  const { company } = useMembership();
  return (
    <Sheet title="Share your location on shift?" onClose={onClose}>
      <View style={layout.paddedStack}>
        <Text variant="bodyLarge">{getDisclosureText(company.name)}</Text>
        <Button label="Agree and clock in" onPress={() => onDecide(true)} />
        <Button label="Clock in without location" variant="secondary" onPress={() => onDecide(false)} />
      </View>
    </Sheet>
  );
}
