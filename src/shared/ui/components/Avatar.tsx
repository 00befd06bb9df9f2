import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: 'medium' | 'large';
}

export function Avatar({ name, size = 'medium' }: AvatarProps): ReactElement {
  const isLarge = size === 'large';
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full bg-accent',
        isLarge ? 'h-16 w-16' : 'h-10 w-10',
      )}
    >
      <Text
        variant={isLarge ? 'heading' : 'label'}
        weight="bold"
        tone="accent"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
