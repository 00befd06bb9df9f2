import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../../shared/domain/decimal';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { Text } from '../../../shared/ui';
import { summarizeMeasurement } from '../domain/summarizeMeasurement';
import type { MeasurementForm } from '../hooks/useMeasurementForm';

export function MeasurementSummary({ work, preview }: MeasurementForm): ReactElement {
  const { locale } = useDependencies();
  const figures = preview ? summarizeMeasurement(work, preview.input, preview.lineItems) : [];
  return (
    <View
      testID="measurement-summary"
      className="min-h-[68px] flex-row flex-wrap items-center gap-x-3 rounded-2xl bg-accent px-4 py-3"
    >
      {figures.map(({ value, label }) => (
        <View key={label} accessible className="grow">
          <Text variant="heading" tone="accent" isTabular>
            {formatNumber(value, locale)}
          </Text>
          <Text variant="secondary" tone="accent">
            {label}
          </Text>
        </View>
      ))}
      {!preview && (
        <Text variant="label" tone="accent" className="flex-1">
          Fix the marked field to see the price.
        </Text>
      )}
    </View>
  );
}
