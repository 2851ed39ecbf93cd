import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_LOGO_BYTES } from '../../common/graphic/draft';
import { createLogoPicker } from './logoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

/** `assetSize` is what the picker reports; `uprightSize` is the size after EXIF rotation. */
function pickFile({
  bytes = JPEG_BYTES,
  size = bytes.length,
  assetSize = { width: 800, height: 200 },
  uprightSize = assetSize,
} = {}) {
  const assets = [{ uri: 'file:///cache/logo.png', ...assetSize }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  const context = {
    resize: () => context,
    renderAsync: async () => ({ ...uprightSize, saveAsync: async () => ({ base64: 'cG5n' }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return createLogoPicker(() => ({ size, arrayBuffer: async () => bytes.buffer }))();
}

test('a logo is scaled by its size after rotation', async () => {
  await expect(pickFile({ uprightSize: { width: 200, height: 800 } })).resolves.toEqual({
    base64: 'cG5n',
    width: 100,
    height: 400,
  });
});

test('a small logo is not enlarged', async () => {
  const assetSize = { width: 90, height: 30 };

  await expect(pickFile({ assetSize })).resolves.toMatchObject(assetSize);
});

test.each([
  ['logo_unsupported', { bytes: Uint8Array.of(0x47, 0x49, 0x46, 0x38) }],
  ['logo_too_large', { size: MAX_LOGO_BYTES + 1 }],
  ['logo_too_many_pixels', { assetSize: { width: 20_000, height: 20_000 } }],
])('%s is reported before the image is decoded', async (code, file) => {
  await expect(pickFile(file)).rejects.toMatchObject({ code });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('a cancelled picker resolves to null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(createLogoPicker()()).resolves.toBeNull();
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'photo_access_denied'],
  ['ERR_FAILED_TO_READ_IMAGE', 'logo_unreadable'],
])('the native error %s becomes %s', async (nativeCode, code) => {
  launchImageLibraryAsync.mockRejectedValue({ code: nativeCode });

  await expect(createLogoPicker()()).rejects.toMatchObject({ code });
});
