import { screen, userEvent } from '@testing-library/react-native';
import type { Collections } from '../../src/shared/domain/collections';
import type { Document } from '../../src/shared/domain/entities/document';
import { renderAppWithRecords } from './screenDriver';
import type { RenderedApp } from './renderApp';

/** Waits until the button is enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Launches the app with `document`, a business and a customer, and opens its detail screen. */
export async function openDocument(
  document: Document,
  records: Partial<Collections> = {},
): Promise<RenderedApp> {
  const app = await renderAppWithRecords({ documents: [document], ...records });
  await pressButton(new RegExp(document.number));
  return app;
}
