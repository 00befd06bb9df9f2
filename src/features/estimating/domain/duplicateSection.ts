import { createId } from '../../../shared/domain/createId';
import type { SectionWithLines } from './measureSection';

/** A copy with new section, item and line ids, which can be measured on its own. */
export function duplicateSection({ section, lineItems }: SectionWithLines): SectionWithLines {
  const sectionId = createId();
  const { measurement } = section;
  const items = measurement?.items.map(item => ({ ...item, id: createId() })) ?? [];
  const copiedItemIds = new Map<string | null, string | undefined>(
    measurement?.items.map((item, index) => [item.id, items[index]?.id]),
  );
  return {
    section: {
      ...section,
      id: sectionId,
      measurement: measurement && {
        ...measurement,
        items,
        insertedItemIds: measurement.insertedItemIds.flatMap(id => copiedItemIds.get(id) ?? []),
      },
    },
    lineItems: lineItems.map(line => ({
      ...line,
      id: createId(),
      sectionId,
      measuredItemId: copiedItemIds.get(line.measuredItemId) ?? null,
    })),
  };
}
