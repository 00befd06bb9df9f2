import type { ReactElement } from 'react';
import type { Tone } from '../theme';
import { Text } from './Text';

/** In characters: what fits a 320-point screen at the large size. */
const MAX_LARGE_LENGTH = 11;

/** A screen's main amount. A long one is set smaller. */
export function HeadlineAmount({ text, tone }: { text: string; tone?: Tone }): ReactElement {
  return (
    <Text variant={text.length > MAX_LARGE_LENGTH ? 'amountMedium' : 'amountLarge'} tone={tone}>
      {text}
    </Text>
  );
}
