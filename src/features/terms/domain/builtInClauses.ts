import {
  CLAUSE_TOPICS,
  type ClauseTopic,
  type TermsClause,
} from '../../../shared/domain/entities/clause';
import { createEntityFields } from '../../../shared/domain/entities/entity';
import { TOPIC_LABELS } from './topics';

const BODIES: Record<ClauseTopic, string> = {
  scope:
    'The price covers only the surfaces listed here. Closets are included only where they are named. We price any change and agree it with you before we do the work.',
  colorApproval:
    'You confirm each color and sheen before we buy paint. The price allows one color and sheen for each surface. A change after that is charged as extra work, along with any paint already tinted.',
  existingSurfaces:
    "Rot, water damage, loose plaster and failed old paint can't always be seen until work starts. We will show you any hidden damage and price its repair separately. If we suspect lead, asbestos, mold or another hazard, work pauses until it has been checked.",
  preparation:
    'We clean, lightly sand, caulk gaps and fill nail holes and small flaws before we paint. This gives a sound, neat surface, not a perfectly smooth one. Old texture and earlier repairs may still show.',
  extraCoats:
    'The price includes the number of coats listed. Deep colors, big color changes and stains that bleed through can need more. We agree the cost of any extra coat with you first.',
  customerMaterials:
    'If you supply paint or other materials, you are responsible for choosing the right product, buying enough and having it on site when we start. We stand behind our work, but give no warranty on products that you supply.',
  furniture:
    'Please remove small, fragile and valuable things, including pictures and electronics, before we arrive. We move the remaining furniture away from the work and cover it and the floors.',
  access:
    'We need a clear work area, power, water and a place to park during working hours. Please keep pets secured and children away from the work.',
  exteriorWeather:
    "We paint outside only when the temperature and moisture are within the limits on the maker's label. Rain, cold or heat can move the start and finish dates. We will tell you as soon as we know.",
  dryingAndCuring:
    'Paint feels dry within hours, but takes about a month to cure fully. Wait two weeks before you wash it, and treat it gently until it has cured.',
  touchUps:
    'At the final walkthrough we make one touch-up list with you and complete it. Surfaces are judged from three feet away in normal light.',
  warranty:
    'For two years from completion, we repair peeling or blistering caused by our workmanship. The warranty covers repair of the affected area only. It does not cover decks, moisture damage, fading or normal wear.',
  deposits:
    'Your deposit books your dates and is credited toward the total. It is subject to any local limit on deposits and to any legal right that you have to cancel.',
  payment:
    'Payment is due by the date shown on the invoice. We may pause work while a payment is late.',
};

export const BUILT_IN_CLAUSES: readonly TermsClause[] = CLAUSE_TOPICS.map(topic => ({
  ...createEntityFields(`clause-${topic}`),
  topic,
  title: TOPIC_LABELS[topic],
  body: BODIES[topic],
  builtIn: true,
}));
