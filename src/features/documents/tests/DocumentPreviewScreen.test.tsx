import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { createFakeServices } from '../../../../dev/standIns/createFakeServices';
import { buildBusiness, buildInvoice, buildQuote } from '../../../../test/support/builders';
import { pressButton, renderDocumentDetail } from '../../../../test/support/screenDriver';
import type { RenderedApp } from '../../../../test/support/renderApp';
import { writeRecords } from '../../../../test/support/store';
import { openAppStore } from '../../../app/bootstrap/openAppStore';
import { DependenciesProvider } from '../../../app/providers/DependenciesProvider';
import type { RootStackParamList } from '../../../shared/ui/routes';
import { DocumentPreviewScreen } from '../screens/DocumentPreviewScreen';

async function openPreview(...parameters: Parameters<typeof renderDocumentDetail>) {
  const app = await renderDocumentDetail(...parameters);
  await pressButton('Preview');
  return app;
}

async function readQuote(app: RenderedApp) {
  return (await app.openStore()).getRecord('documents', 'quote-1');
}

function waitForViewer() {
  return screen.findByRole('button', { name: 'Share', disabled: false });
}

test('a draft whose number another document holds is renumbered before its PDF is rendered', async () => {
  const documents = [buildQuote(), buildQuote({ id: 'other', status: 'sent', deleted: true })];
  const app = await openPreview(buildQuote(), { documents });

  await waitForViewer();

  expect((await readQuote(app)).number).toBe('Q-0002');
  expect(app.services.pdfRenderer.requests).toHaveLength(1);
  expect(app.services.pdfRenderer.requests[0]!.html).toContain('Q-0002');
});

describe('a PDF failure', () => {
  test('offers Retry, which shows the PDF', async () => {
    const { services } = await renderDocumentDetail(buildQuote());
    services.pdfRenderer.faults.isFailing = true;
    await pressButton('Preview');
    await screen.findByText("The PDF couldn't be made");

    services.pdfRenderer.faults.isFailing = false;
    await pressButton('Retry');

    expect(await waitForViewer()).toBeOnTheScreen();
  });

  test('in the viewer renders the PDF again on Retry', async () => {
    const { services } = await renderDocumentDetail(buildQuote());
    jest.spyOn(services.files, 'readFile').mockRejectedValueOnce(new Error('corrupt file'));
    await pressButton('Preview');

    await pressButton('Retry');

    await waitForViewer();
    expect(services.pdfRenderer.requests).toHaveLength(2);
  });
});

describe('a missing business name', () => {
  const records = { business: [buildBusiness({ name: '' })] };

  test('is asked for in place, saved and printed', async () => {
    const app = await openPreview(buildQuote(), records);

    await userEvent.paste(await screen.findByLabelText('Business name'), ' Fresh Coat ');
    await pressButton('Continue');

    await waitForViewer();
    expect(app.services.pdfRenderer.requests[0]!.html).toContain('>Fresh Coat<');
    expect(await (await app.openStore()).getBusiness()).toMatchObject({ name: 'Fresh Coat' });
  });

  test('cannot be left empty', async () => {
    await openPreview(buildQuote(), records);

    await pressButton('Continue');

    expect(await screen.findByText('Enter your business name.')).toBeOnTheScreen();
  });
});

// The detail screen and the editor check this first, so the screen is opened without them.
test('a draft without a customer or a line says what is missing', async () => {
  const services = createFakeServices();
  const quote = buildQuote({ customerId: null, lineItems: [] });
  await writeRecords(await openAppStore(services), { documents: [quote] });
  const Stack = createNativeStackNavigator<RootStackParamList>();

  render(
    <DependenciesProvider services={services}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen
            name="DocumentPreview"
            component={DocumentPreviewScreen}
            initialParams={{ documentId: quote.id }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </DependenciesProvider>,
    { wrapper: ({ children }) => <ErrorBoundary fallback={null}>{children}</ErrorBoundary> },
  );

  expect(
    await screen.findByText('Choose a customer first. Add at least one line first.'),
  ).toBeOnTheScreen();
});

describe('sharing a draft', () => {
  test('and confirming marks it sent and leaves the preview', async () => {
    const app = await openPreview(buildQuote());
    await pressButton('Share');

    await pressButton('Mark as sent');

    await waitFor(() => expect(screen.queryByTestId('pdf-viewer')).toBeNull());
    expect(await readQuote(app)).toMatchObject({ status: 'sent' });
    expect(app.services.pdfRenderer.requests).toHaveLength(1);
  });

  test('and declining keeps a draft whose number is published', async () => {
    const app = await openPreview(buildQuote());
    await pressButton('Share');

    await pressButton('Keep as draft');

    await waitForViewer();
    expect(await readQuote(app)).toMatchObject({ status: 'draft', isNumberPublished: true });
  });

  test('asks "Mark as sent?" also when the share sheet reports a cancel', async () => {
    const { services } = await openPreview(buildQuote());
    services.exporter.isCancelling = true;

    await pressButton('Share');

    expect(await screen.findByText('Mark as sent?')).toBeOnTheScreen();
  });

  test('exports nothing when the published number cannot be stored', async () => {
    const { services } = await openPreview(buildQuote());
    await waitForViewer();
    services.storage.writeFaults.isFailing = true;

    await pressButton('Share');

    await screen.findByText(/The PDF couldn't be shared/);
    expect(services.exporter.exports).toEqual([]);
  });
});

test('sharing a sent document asks nothing', async () => {
  const { services } = await openPreview(buildQuote({ status: 'sent' }));

  await pressButton('Share');

  await waitForViewer();
  expect(services.exporter.exports).toHaveLength(1);
  expect(screen.queryByText('Mark as sent?')).toBeNull();
});

test('the actions wait until the viewer has loaded', async () => {
  const { services } = await renderDocumentDetail(buildQuote());
  let finishLoad = (_contents: string) => {};
  jest
    .spyOn(services.files, 'readFile')
    .mockReturnValueOnce(new Promise(resolve => (finishLoad = resolve)));
  await pressButton('Preview');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeDisabled();
  await act(async () => finishLoad(''));
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test.each([
  ['Print', 'print'],
  ['Save to Files', 'save'],
])('%s hands over the PDF and publishes its number', async (label, action) => {
  const app = await openPreview(buildQuote());

  await pressButton(label);

  await waitFor(() => expect(app.services.exporter.exports).toMatchObject([{ action }]));
  expect(await readQuote(app)).toMatchObject({ isNumberPublished: true });
});

test.each([
  ['Share', "The PDF couldn't be shared. Please try again."],
  ['Print', "The PDF couldn't be printed. Please try again."],
  ['Save to Files', "The PDF couldn't be saved. Please try again."],
])('a failed %s says so and keeps the preview', async (label, expectedMessage) => {
  const { services } = await openPreview(buildQuote());
  services.exporter.faults.isFailing = true;

  await pressButton(label);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByTestId('pdf-viewer')).toBeOnTheScreen();
});

test('the preview after a payment shows the receipt, not the earlier PDF', async () => {
  const { services } = await openPreview(buildInvoice({ status: 'sent' }));
  await waitForViewer();
  await pressButton('Back');
  await pressButton('Mark paid');
  await pressButton('Paid in full');

  await pressButton('Send receipt');
  await pressButton('Share');

  await waitFor(() => expect(services.exporter.exports[0]?.file?.text).toContain('Paid in full'));
});
