import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { Text, useOpenUrl } from '../../../shared/ui';

const PAGES = [
  { label: 'Terms of use', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

export function LegalLinks(): ReactElement {
  const { apiBaseUrl } = useDependencies();
  const openUrl = useOpenUrl();
  return (
    <View className="flex-row flex-wrap justify-center">
      {PAGES.map(({ label, path }) => (
        <Pressable
          key={path}
          role="link"
          onPress={() => openUrl(`${apiBaseUrl}${path}`)}
          className="min-h-[44px] justify-center px-3 active:opacity-70"
        >
          <Text variant="caption" className="underline">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
