import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, IconTile, Text, type FillTone, type IconComponent } from '../../../shared/ui';

interface StatusCardProps {
  icon: IconComponent;
  tone?: FillTone;
  title: string;
  message: string;
  children?: ReactNode;
}

export function StatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: StatusCardProps): ReactElement {
  return (
    <Card className="items-center gap-3 py-6">
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="gap-1 self-stretch">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="callout" weight="regular" tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
