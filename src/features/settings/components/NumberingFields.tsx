import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { parseDecimal } from '../../../shared/domain/decimal';
import { formatDocumentNumber } from '../../../shared/domain/numbering';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { Columns, FormDecimalField, FormTextField, Text } from '../../../shared/ui';
import type { BusinessForm } from '../hooks/useBusinessForm';

const FIELDS = {
  quote: {
    prefixName: 'numberPrefixQuote',
    counterName: 'nextQuoteNo',
    prefixLabel: 'Quote prefix',
  },
  invoice: {
    prefixName: 'numberPrefixInvoice',
    counterName: 'nextInvoiceNo',
    prefixLabel: 'Invoice prefix',
  },
} as const;

export function NumberingFields({
  control,
  type,
}: {
  control: BusinessForm['control'];
  type: keyof typeof FIELDS;
}): ReactElement {
  const { prefixName, counterName, prefixLabel } = FIELDS[type];
  const { locale } = useDependencies();
  const [prefix, counterText] = useWatch({ control, name: [prefixName, counterName] });
  const counter = parseDecimal(counterText, locale) ?? 0;

  return (
    <View className="gap-1.5">
      <Columns>
        <FormTextField
          control={control}
          name={prefixName}
          label={prefixLabel}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormDecimalField
          control={control}
          name={counterName}
          label={`Next ${type} no.`}
          keyboardType="number-pad"
        />
      </Columns>
      {Number.isInteger(counter) && counter > 0 && (
        <Text variant="secondary">{`Looks like ${formatDocumentNumber(prefix, counter)}. A number already used is skipped.`}</Text>
      )}
    </View>
  );
}
