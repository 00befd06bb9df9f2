import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FormTextField, IconTile, Screen, Text } from '../../../../shared/ui';
import { usePreviewNameForm } from '../../hooks/usePreviewNameForm';

export function BusinessNamePrompt(): ReactElement {
  const { control, submitName } = usePreviewNameForm();
  return (
    <Screen title="Preview" bottomBar={<Button label="Continue" onPress={submitName} />}>
      <View className="gap-2 py-3">
        <IconTile icon={Store} size="large" />
        <Text role="heading" variant="heading" className="pt-2">
          What's your business called?
        </Text>
        <Text tone="muted">It goes at the top of every quote and invoice.</Text>
      </View>
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        hint="Add your logo and contact details later in Settings."
        autoCapitalize="words"
        textContentType="organizationName"
        autoFocus
        onSubmit={submitName}
      />
    </Screen>
  );
}
