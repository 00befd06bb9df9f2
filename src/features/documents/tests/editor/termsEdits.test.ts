import { createEntityFields } from '../../../../shared/domain/entities/entity';
import { applyClauseSelection, restoreTerm, saveTerm } from '../../domain/editor/termsEdits';

const CLAUSE = {
  ...createEntityFields('scope'),
  topic: 'scope',
  title: 'Scope',
  body: 'Library wording',
  builtIn: true,
} as const;

const EDITED_TERM = { clauseId: 'scope', title: 'Scope', body: 'Edited wording' };

test('a clause that stays selected keeps its edited wording', () => {
  expect(applyClauseSelection([EDITED_TERM], [CLAUSE], [CLAUSE])).toEqual([EDITED_TERM]);
});

test('a deselected clause is removed', () => {
  expect(applyClauseSelection([EDITED_TERM], [], [CLAUSE])).toEqual([]);
});

test.each([null, 'deleted-clause'])('a term with clauseId %s survives the picker', clauseId => {
  const term = { ...EDITED_TERM, clauseId };

  expect(applyClauseSelection([term], [], [CLAUSE])).toEqual([term]);
});

test('an edited term keeps its clauseId', () => {
  expect(saveTerm([EDITED_TERM], 0, { title: 'Work', body: 'Walls only' })).toEqual([
    { clauseId: 'scope', title: 'Work', body: 'Walls only' },
  ]);
});

test('restoring a term replaces a later copy of its clause', () => {
  const laterCopy = { ...EDITED_TERM, body: 'Library wording' };

  expect(restoreTerm([laterCopy], EDITED_TERM, 0)).toEqual([EDITED_TERM]);
});
