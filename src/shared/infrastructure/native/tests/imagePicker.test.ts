import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from '../imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

function pickWithResponse(response) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return imagePicker.pickImage(1024);
}

test('the picker is asked for a downscaled, re-encoded photo', async () => {
  await pickWithResponse({ didCancel: true });

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    includeBase64: true,
    maxWidth: 1024,
    maxHeight: 1024,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
});

test.each([
  ['image/png', 'iVBORw0KGgoAAAAN', 'image/png'],
  ['image/jpg', '/9j/4AAQSkZJRg', 'image/jpeg'],
  ['image/webp', '/9j/4AAQSkZJRg', 'image/jpeg'],
])('an asset labelled %s with data %s is %s', async (type, base64, mimeType) => {
  const result = await pickWithResponse({ assets: [{ type, base64 }] });

  expect(result).toEqual({ status: 'picked', base64, mimeType });
});

test('GIF data is rejected with a message for the painter', async () => {
  const result = pickWithResponse({ assets: [{ type: 'image/gif', base64: 'R0lGODlhAQAB' }] });

  await expect(result).rejects.toMatchObject({
    userMessage: "That picture can't be used. Choose a PNG or JPEG.",
  });
});

test('a dismissed picker is cancelled', async () => {
  expect(await pickWithResponse({ didCancel: true })).toEqual({ status: 'cancelled' });
});

test('a permission error is denied', async () => {
  expect(await pickWithResponse({ errorCode: 'permission' })).toEqual({ status: 'denied' });
});

test('any other error rejects', async () => {
  const result = pickWithResponse({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(result).rejects.toThrow('Unsupported file type');
});
