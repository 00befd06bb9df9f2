import { buildInvoice, buildQuote } from '../../../../test/support/builders';
import { createTwoPhones, EMAIL, readStorage, restorePhone } from './phones';

describe('a backup that cannot be used changes nothing', () => {
  const UNREADABLE = "Your backup couldn't be read. Nothing on this phone was changed.";

  test.each<[string, (json: string) => string, string]>([
    [
      'truncated',
      json => json.slice(0, -40),
      "Couldn't reach Brushbook's server. Check your connection and try again.",
    ],
    ['empty', () => '', UNREADABLE],
    [
      'with an invalid last record',
      json => json.replace('"number":"INV-0001"', '"number":7'),
      UNREADABLE,
    ],
    [
      'with a terms index out of range',
      json => json.replace('"terms":[]', '"terms":[3]'),
      UNREADABLE,
    ],
    [
      'with a template index out of range',
      json => json.replace('"lineItems":[[0', '"lineItems":[[9'),
      UNREADABLE,
    ],
    ['with one id twice', json => json.replace('"id":"invoice-1"', '"id":"quote-1"'), UNREADABLE],
    ['without a Business', json => json.replace('"business":[', '"other":['), UNREADABLE],
    ['with a corrupt logo', json => json.replace('"logo":null', '"logo":"%%"'), UNREADABLE],
    [
      'in a newer format',
      json => json.replace(/"formatVersion":\d+/, '"formatVersion":999'),
      'This was saved by a newer version of Brushbook. Update the app to open it.',
    ],
  ])('%s', async (_title, corruptJson, userMessage) => {
    const { second } = await createTwoPhones({ documents: [buildQuote(), buildInvoice()] });
    const body = corruptJson(JSON.stringify(second.backend.findBackup(EMAIL)));
    second.backend.overrideNextResponse('GET /backup', () => new Response(body));
    const storageBefore = await readStorage(second);

    await expect(restorePhone(second)).rejects.toMatchObject({ userMessage });
    expect(await readStorage(second)).toEqual(storageBefore);
  });
});
