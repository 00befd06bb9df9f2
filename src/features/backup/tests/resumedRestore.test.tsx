import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/standIns/createFakeServices';
import { buildQuote } from '../../../../test/support/builders';
import { renderApp } from '../../../../test/support/renderApp';
import { createTwoPhones, restorePhone } from './phones';

/** Launches the app on an interrupted restore. The returned function resumes the journal read. */
async function launchDuringRestore() {
  const { second } = await createTwoPhones({ documents: [buildQuote()] });
  second.storage.interruptAtWrite(2);
  await expect(restorePhone(second)).rejects.toThrow('partly merged');
  second.storage.resumeWrites();
  const resumeJournalRead = second.files.faults.pause();
  const { storage, tokenStorage, files } = second;
  await renderApp({ services: { ...createFakeServices(), storage, tokenStorage, files } });
  return resumeJournalRead;
}

test('the app opens while an interrupted restore continues, and says so', async () => {
  await launchDuringRestore();

  expect(await screen.findByText('Restoring your backup')).toBeOnTheScreen();
});

test('the documents of a continued restore appear in the open list', async () => {
  const resumeJournalRead = await launchDuringRestore();

  resumeJournalRead();

  expect(await screen.findByText(/Q-0001/)).toBeOnTheScreen();
});
