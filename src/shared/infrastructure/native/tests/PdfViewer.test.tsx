import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PdfViewer } from '../PdfViewer';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/caches' }));
jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer() {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<PdfViewer file={{ directory: 'caches', name: '100% Paint.pdf' }} {...callbacks} />);
  return callbacks;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'file:///caches/100%25%20Paint.pdf'],
  ['ios', 'file:///caches/100%2525%20Paint.pdf'],
])('a percent sign survives the decoding on %s', (platform, expectedUri) => {
  jest.replaceProperty(Platform, 'OS', platform);

  renderViewer();

  expect(screen.root).toHaveProp('source', { uri: expectedUri });
});

test('a completed load reports the page count', () => {
  const { onLoad } = renderViewer();

  fireEvent(screen.root, 'loadComplete', 3, '/caches/100% Paint.pdf');

  expect(onLoad).toHaveBeenCalledWith(3);
});

test('a failed load reports the error', () => {
  const { onError } = renderViewer();

  screen.root.props.onError(new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
