import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useLayoutEffect, useRef } from 'react';
import type { Section } from '../../../../shared/domain/entities/document';
import { formatCount } from '../../../../shared/domain/text';
import { useMenu, useToast, type MenuAction } from '../../../../shared/ui';
import { createUniqueName, duplicateSection } from '../../../estimating';
import {
  findSectionIndex,
  getSectionGroup,
  putSection,
  removeSection,
} from '../../domain/editor/sectionEdits';
import type { EditorState } from './useEditorState';

/** Returns a function that opens a section's menu, and keeps its identity across edits. */
export function useSectionMenu(
  { values, setLists, setSheet }: EditorState,
  addLine: (sectionId: string) => void,
): (section: Section) => void {
  const { showMenu } = useMenu();
  const { showToast } = useToast();
  const listsRef = useRef(values.lists);
  useLayoutEffect(() => {
    listsRef.current = values.lists;
  });

  return useCallback(
    (section: Section) => {
      const { sections } = listsRef.current;
      const group = getSectionGroup(listsRef.current, section);
      const index = findSectionIndex(listsRef.current, section.id);

      function moveSection(targetIndex: number): void {
        setLists(lists => putSection(lists, group, targetIndex));
      }

      function openRenameSheet(): void {
        const fields = { name: section.name };
        setSheet({ type: 'renameSection', sectionId: section.id, initialFields: fields, fields });
      }

      function addCopy(): void {
        const name = createUniqueName(
          section.name,
          sections.map(other => other.name),
        );
        const copy = duplicateSection({ ...group, section: { ...section, name } });
        setLists(lists => putSection(lists, copy, index + 1));
        showToast(`Added ${name}`);
      }

      function deleteSection(): void {
        setLists(lists => removeSection(lists, section.id));
        showToast(`Deleted ${section.name}`, {
          action: { label: 'Undo', onPress: () => moveSection(index) },
        });
      }

      const actions: (MenuAction | false)[] = [
        section.measurement !== null && {
          label: section.measurement.isMeasured ? 'Measure again' : 'Measure',
          icon: Ruler,
          onPress: () => setSheet({ type: 'measureSection', group }),
        },
        { label: 'Add a line', icon: Plus, onPress: () => addLine(section.id) },
        { label: 'Rename', icon: Pencil, onPress: openRenameSheet },
        { label: 'Duplicate', icon: Copy, onPress: addCopy },
        index > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => moveSection(index - 1) },
        index < sections.length - 1 && {
          label: 'Move down',
          icon: ArrowDown,
          onPress: () => moveSection(index + 1),
        },
        { label: 'Delete section', icon: Trash, isDestructive: true, onPress: deleteSection },
      ];
      showMenu({
        title: section.name,
        subtitle: formatCount(group.lineItems.length, 'line'),
        actions: actions.filter(action => action !== false),
      });
    },
    [addLine, setLists, setSheet, showMenu, showToast],
  );
}
