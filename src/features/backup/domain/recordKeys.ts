import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
} from '../../../shared/domain/collections';
import { EPOCH } from '../../../shared/domain/entities/entity';

/** Identifies one part of a backup: a record by its id, or the logo by its file name. */
export function createRecordKey(kind: CollectionName | 'logo', id: string): string {
  return `${kind}/${id}`;
}

/** The keys of the records that hold the painter's work, as opposed to unedited defaults. */
export function listEditedKeys(collections: Collections): string[] {
  return COLLECTION_NAMES.flatMap(name =>
    collections[name].flatMap(({ id, updatedAt }) =>
      updatedAt === EPOCH ? [] : createRecordKey(name, id),
    ),
  );
}
