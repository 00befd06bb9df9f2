import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-accent">
      <Text variant="label" weight="bold" tone="accent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
