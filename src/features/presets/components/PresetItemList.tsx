import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { getUnitPrice, type Preset, type PresetItem } from '../../../shared/domain/entities/preset';
import { formatQuantity } from '../../../shared/domain/lineItems';
import { formatMoney } from '../../../shared/domain/money';
import { calculateLineTotal } from '../../../shared/domain/totals';
import { formatRule } from '../../../shared/domain/measurement/labels';
import { isItemIncluded } from '../../../shared/domain/entities/measurement';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import {
  Button,
  FieldAnchor,
  FieldError,
  ListGroup,
  ReorderableList,
  Section,
  Text,
  type ScrollRef,
} from '../../../shared/ui';
import { calculateItemQuantity } from '../../estimating';
import { createPresetItem } from '../domain/createPreset';
import type { PresetLibrary } from '../hooks/usePresetLibrary';
import { PresetItemSheet } from './PresetItemSheet';

interface ItemRowProps {
  item: PresetItem;
  preset: Preset;
  library: PresetLibrary;
  onPress: () => void;
}

function ItemRow({ item, preset, library, onPress }: ItemRowProps): ReactElement {
  const { locale } = useDependencies();
  const { rates, currency } = library;
  const { sqftPerGallon } = rates;
  const line = {
    unit: item.unit,
    quantity: calculateItemQuantity(item, preset.defaultInput, sqftPerGallon),
    unitPrice: getUnitPrice(item, rates),
  };
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[52px] gap-0.5 py-2.5 pr-4 active:opacity-70"
    >
      <View className="flex-row gap-3">
        <Text variant="callout" numberOfLines={2} className="flex-1">
          {item.description}
        </Text>
        {isItemIncluded(item, preset.defaultInput.surfaces) ? (
          <Text variant="callout" weight="semibold" isTabular>
            {formatMoney(calculateLineTotal(line, currency), currency, locale)}
          </Text>
        ) : (
          <Text variant="secondary">Optional</Text>
        )}
      </View>
      {item.quantityRule && (
        <Text variant="secondary">
          {formatRule(item.quantityRule, item.unit, { ...preset, sqftPerGallon, locale })}
        </Text>
      )}
      <Text variant="secondary">
        {`${formatQuantity(line, locale)} × ${formatMoney(line.unitPrice, currency, locale)}`}
      </Text>
    </Pressable>
  );
}

function getItemKey(item: PresetItem): string {
  return item.id;
}

function getItemLabel(item: PresetItem): string {
  return item.description;
}

interface PresetItemListProps {
  preset: Preset;
  library: PresetLibrary;
  control: Control<Preset>;
  scrollRef: ScrollRef;
}

export function PresetItemList({
  preset,
  library,
  control,
  scrollRef,
}: PresetItemListProps): ReactElement {
  const { items } = preset;
  const { field, fieldState } = useController({ control, name: 'items' });
  const [editedItem, setEditedItem] = useState<PresetItem | null>(null);
  const isNewItem = !items.some(item => item.id === editedItem?.id);
  const renderItem = useCallback(
    (item: PresetItem) => (
      <ItemRow item={item} preset={preset} library={library} onPress={() => setEditedItem(item)} />
    ),
    [preset, library],
  );

  function applyItems(nextItems: PresetItem[]): void {
    field.onChange(nextItems);
    setEditedItem(null);
  }

  function saveItem(savedItem: PresetItem): void {
    applyItems(
      isNewItem
        ? [...items, savedItem]
        : items.map(item => (item.id === savedItem.id ? savedItem : item)),
    );
  }

  return (
    <Section title="Lines">
      {items.length === 0 ? (
        <Text tone="muted" className="px-1">
          Add the prep, labor and paint that this job takes.
        </Text>
      ) : (
        <ListGroup>
          <ReorderableList
            items={items}
            getKey={getItemKey}
            getLabel={getItemLabel}
            renderItem={renderItem}
            onReorder={field.onChange}
            scrollRef={scrollRef}
          />
        </ListGroup>
      )}
      <FieldAnchor ref={field.ref} className="gap-3">
        <FieldError message={fieldState.error?.message} />
        <Button
          label="Add line"
          icon={Plus}
          variant="tonal"
          size="compact"
          onPress={() => setEditedItem(createPresetItem())}
        />
      </FieldAnchor>
      {editedItem && (
        <PresetItemSheet
          item={editedItem}
          preset={preset}
          library={library}
          onSave={saveItem}
          onDelete={
            isNewItem
              ? undefined
              : () => applyItems(items.filter(item => item.id !== editedItem.id))
          }
          onClose={() => setEditedItem(null)}
        />
      )}
    </Section>
  );
}
