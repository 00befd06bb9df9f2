import {
  CLAUSE_TOPICS,
  type ClauseTopic,
  type TermsClause,
} from '../../../shared/domain/entities/clause';

export const TOPIC_LABELS: Record<ClauseTopic, string> = {
  scope: 'Scope',
  colorApproval: 'Color and sheen approval',
  existingSurfaces: 'Existing surfaces',
  preparation: 'Preparation',
  extraCoats: 'Extra coats',
  customerMaterials: 'Customer-supplied materials',
  furniture: 'Furniture',
  access: 'Access',
  exteriorWeather: 'Exterior weather',
  dryingAndCuring: 'Drying and curing',
  touchUps: 'Touch-ups',
  warranty: 'Workmanship warranty',
  deposits: 'Deposits',
  payment: 'Payment',
};

interface TopicGroup {
  topic: ClauseTopic;
  clauses: TermsClause[];
}

/** Returns the topics that have a clause, in the order of a job. */
export function groupClausesByTopic(clauses: readonly TermsClause[]): TopicGroup[] {
  return CLAUSE_TOPICS.map(topic => ({
    topic,
    clauses: clauses.filter(clause => clause.topic === topic),
  })).filter(group => group.clauses.length > 0);
}
