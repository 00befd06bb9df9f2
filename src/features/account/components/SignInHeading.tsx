import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui';

export function SignInHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <View className="gap-2 pb-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
