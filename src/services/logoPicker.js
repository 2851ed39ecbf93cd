import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { MAX_LOGO_BYTES, MAX_LOGO_PIXEL_COUNT, MAX_LOGO_SIDE } from '../../common/graphic/draft';
import { detectLogoFormat } from '../../common/graphic/logoFormat';

/** `code` is one of the server's `logo_*` problem codes, or `photo_access_denied`. */
export class LogoError extends Error {
  constructor(code, options) {
    super(`The logo was rejected with code=${code}`, options);
    this.name = 'LogoError';
    this.code = code;
  }
}

/** The system picker runs outside the app, so no photo permission is requested. */
async function pickAsset() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    quality: 1,
    // Makes iOS deliver a HEIC photo as JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return canceled ? null : assets[0];
}

async function validateAsset({ width, height }, file) {
  if (file.size > MAX_LOGO_BYTES) throw new LogoError('logo_too_large');
  const bytes = new Uint8Array(await file.arrayBuffer());
  if (detectLogoFormat(bytes) === null) throw new LogoError('logo_unsupported');
  if (width * height > MAX_LOGO_PIXEL_COUNT) throw new LogoError('logo_too_many_pixels');
}

/** Decoding applies the EXIF rotation, and encoding as PNG drops the metadata. */
async function encodeScaledPng(uri) {
  const context = ImageManipulator.manipulate(uri);
  const uprightImage = await context.renderAsync();
  const scale = Math.min(MAX_LOGO_SIDE / Math.max(uprightImage.width, uprightImage.height), 1);
  const scaleLength = (length) => Math.max(Math.round(length * scale), 1);
  const size = { width: scaleLength(uprightImage.width), height: scaleLength(uprightImage.height) };
  const scaledImage = await context.resize(size).renderAsync();
  const { base64 } = await scaledImage.saveAsync({ format: SaveFormat.PNG, base64: true });
  return { base64, ...size };
}

/**
 * Returns `pickLogo()`, which resolves to a PNG as `{ base64, width, height }`, or to null if the
 * user cancels, and rejects with a LogoError. `openBlob(uri)` gives access to the picked file.
 */
export function createLogoPicker(openBlob) {
  return async function pickLogo() {
    try {
      const asset = await pickAsset();
      if (!asset) return null;
      await validateAsset(asset, await openBlob(asset.uri));
      return await encodeScaledPng(asset.uri);
    } catch (error) {
      if (error instanceof LogoError) throw error;
      const isDenied = /PERMISSION/.test(error.code);
      throw new LogoError(isDenied ? 'photo_access_denied' : 'logo_unreadable', { cause: error });
    }
  };
}
