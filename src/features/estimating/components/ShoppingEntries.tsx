import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatQuantity } from '../../../shared/domain/lineItems';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { ListGroup, Section, Text } from '../../../shared/ui';
import { formatPurchase, type ShoppingEntry } from '../domain/shoppingList';

// A `ListRow` would cut off a long product and color, which the painter needs in full at the store.
function EntryRow({ entry }: { entry: ShoppingEntry }): ReactElement {
  const { locale } = useDependencies();
  const purchase = formatPurchase(entry, locale);
  const usage = [entry.purpose, entry.sectionNames.join(', ')].filter(Boolean).join(' · ');
  return (
    <View accessible className="flex-row gap-3 px-4 py-3">
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{entry.title}</Text>
        {usage ? <Text variant="secondary">{usage}</Text> : null}
      </View>
      {purchase ? (
        <View className="max-w-[45%] items-end gap-0.5">
          <Text variant="amount" tone="primary" className="text-right">
            {purchase}
          </Text>
          {entry.unit === 'gallon' && (
            <Text variant="secondary">{`Needs ${formatQuantity(entry, locale)}`}</Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

interface ShoppingEntriesProps {
  title: string;
  entries: ShoppingEntry[];
}

export function ShoppingEntries({ title, entries }: ShoppingEntriesProps): ReactElement | null {
  return entries.length === 0 ? null : (
    <Section title={title}>
      <ListGroup>
        {entries.map(entry => (
          <EntryRow key={entry.key} entry={entry} />
        ))}
      </ListGroup>
    </Section>
  );
}
