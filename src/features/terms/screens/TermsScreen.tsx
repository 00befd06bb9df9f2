import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useLiveRecords } from '../../../shared/infrastructure/query/storeQueries';
import { restoreDefaultRecords } from '../../../shared/infrastructure/store/restoreDefaultRecords';
import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  Notice,
  QueryView,
  Screen,
  Section,
  useAction,
  useDialog,
} from '../../../shared/ui';
import { ClauseRow } from '../components/ClauseRow';
import { BUILT_IN_CLAUSES } from '../domain/builtInClauses';
import { groupClausesByTopic, TOPIC_LABELS } from '../domain/topics';

export function TermsScreen(): ReactElement {
  const navigation = useNavigation();
  const { store } = useDependencies();
  const { confirm } = useDialog();
  const runAction = useAction();
  const clausesQuery = useLiveRecords('clauses');

  function openEditor(clauseId?: string): void {
    navigation.navigate('ClauseEditor', { clauseId });
  }

  async function restoreDefaults(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Restore the default terms?',
      message:
        'Built-in clauses go back to their original wording, and deleted ones return. Your own clauses and your documents stay as they are.',
      confirmLabel: 'Restore',
    });
    if (isConfirmed) {
      await runAction(
        () => restoreDefaultRecords(store, 'clauses', BUILT_IN_CLAUSES),
        'Default terms restored',
      );
    }
  }

  const restoreButton = (
    <Button label="Restore defaults" variant="ghost" icon={RotateCcw} onPress={restoreDefaults} />
  );

  return (
    <Screen
      header="large"
      title="Terms"
      actions={<IconButton icon={Plus} label="New clause" onPress={() => openEditor()} />}
    >
      <QueryView
        query={clausesQuery}
        errorMessage="Your terms couldn't be loaded. Please try again."
      >
        {clauses =>
          clauses.length === 0 ? (
            <EmptyState
              icon={ScrollText}
              title="No terms yet"
              message="Write your own clause, or bring back the built-in ones."
              actions={
                <>
                  <Button label="Write a clause" onPress={() => openEditor()} />
                  {restoreButton}
                </>
              }
            />
          ) : (
            <>
              <Notice message="These are starting points. Local rules on deposits and cancellation differ, so check yours." />
              {groupClausesByTopic(clauses).map(group => (
                <Section key={group.topic} title={TOPIC_LABELS[group.topic]}>
                  <ListGroup>
                    {group.clauses.map(clause => (
                      <ClauseRow
                        key={clause.id}
                        clause={clause}
                        onPress={() => openEditor(clause.id)}
                      />
                    ))}
                  </ListGroup>
                </Section>
              ))}
              {restoreButton}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
