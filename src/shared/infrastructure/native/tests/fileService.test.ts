import { appendFile, exists, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { getFileUri } from '../filePaths';
import { fileService } from '../fileService';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  appendFile: jest.fn(),
  exists: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const logo = { directory: 'documents', name: 'logo é.png' } as const;

beforeEach(() => jest.clearAllMocks());

test.each([
  ['Q-0001 Dana Whitfield.pdf', 'file:///caches/Q-0001%20Dana%20Whitfield.pdf'],
  ['Muñoz.pdf', 'file:///caches/Mu%C3%B1oz.pdf'],
  ['100% #2 & Co?.pdf', 'file:///caches/100%25%20%232%20%26%20Co%3F.pdf'],
  ["O'Brien!.pdf", 'file:///caches/O%27Brien%21.pdf'],
])('the URI of "%s" is percent-encoded', (name, expectedUri) => {
  expect(getFileUri({ directory: 'caches', name })).toBe(expectedUri);
});

test('readFile passes an unencoded path', async () => {
  await fileService.readFile(logo, 'base64');

  expect(readFile).toHaveBeenCalledWith('/documents/logo é.png', 'base64');
});

test('writeFile passes the contents and their encoding', async () => {
  await fileService.writeFile(logo, 'AAAA', 'base64');

  expect(writeFile).toHaveBeenCalledWith('/documents/logo é.png', 'AAAA', 'base64');
});

test('appendFile passes the contents and their encoding', async () => {
  await fileService.appendFile(logo, 'AAAA', 'base64');

  expect(appendFile).toHaveBeenCalledWith('/documents/logo é.png', 'AAAA', 'base64');
});

test('deleteFile unlinks an existing file', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await fileService.deleteFile(logo);

  expect(unlink).toHaveBeenCalledWith('/documents/logo é.png');
});

test('deleteFile does not unlink a missing file', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await fileService.deleteFile(logo);

  expect(unlink).not.toHaveBeenCalled();
});

test('appendToForm adds a URI part', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();

  await fileService.appendToForm(form, 'logo', logo, 'image/png');

  expect(append).toHaveBeenCalledWith('logo', {
    uri: 'file:///documents/logo%20%C3%A9.png',
    name: 'logo é.png',
    type: 'image/png',
  });
});
