import { z } from 'zod';
import type { Section } from '../../../../shared/domain/entities/document';
import type { LineItem } from '../../../../shared/domain/entities/lineItem';
import { textField } from '../../../../shared/domain/formFields';
import type { EditorLists } from './editorValues';
import { insertElement, sortLinesBySection } from './lineEdits';

export interface SectionGroup {
  section: Section;
  lineItems: LineItem[];
}

export const sectionFieldsSchema = z.object({ name: z.string() });

export type SectionFields = z.infer<typeof sectionFieldsSchema>;

export const validSectionSchema = z.object({ name: textField.min(1, 'Enter a name.') });

export function getSectionGroup(lists: EditorLists, section: Section): SectionGroup {
  return { section, lineItems: lists.lineItems.filter(line => line.sectionId === section.id) };
}

export function findSectionIndex(lists: EditorLists, sectionId: string): number {
  return lists.sections.findIndex(section => section.id === sectionId);
}

export function renameSection(lists: EditorLists, sectionId: string, name: string): EditorLists {
  return {
    ...lists,
    sections: lists.sections.map(section =>
      section.id === sectionId ? { ...section, name } : section,
    ),
  };
}

/** Removes the section with its lines. */
export function removeSection(lists: EditorLists, sectionId: string): EditorLists {
  return {
    ...lists,
    sections: lists.sections.filter(section => section.id !== sectionId),
    lineItems: lists.lineItems.filter(line => line.sectionId !== sectionId),
  };
}

/** Puts the section at `index`. It replaces any section that has its id, lines included. */
export function putSection(lists: EditorLists, group: SectionGroup, index: number): EditorLists {
  const { sections, lineItems, terms } = removeSection(lists, group.section.id);
  return sortLinesBySection({
    sections: insertElement(sections, index, group.section),
    lineItems: [...lineItems, ...group.lineItems],
    terms,
  });
}
