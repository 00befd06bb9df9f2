import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';

const BENEFITS = ['Unlimited quotes and estimates', 'Unlimited invoices', 'Cancel any time'];

export function BenefitList(): ReactElement {
  return (
    <View className="gap-3">
      {BENEFITS.map(benefit => (
        <View key={benefit} className="flex-row items-center gap-3">
          <Icon icon={CircleCheck} tone="success" size={22} />
          <Text className="flex-1">{benefit}</Text>
        </View>
      ))}
    </View>
  );
}
