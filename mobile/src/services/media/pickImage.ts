import { AppError } from '@ambo/core/common/errors';
import { MAX_IMAGE_BASE64_LENGTH } from '@ambo/core/groups/image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { MediaFile } from './mediaStore';

const IMAGE_SIZE = 512;
/** Tried in order until the JPEG is small enough. */
const JPEG_QUALITIES = [0.8, 0.5, 0.2];

/**
 * Opens the system's photo picker, which needs no permission. Resolves to a small square JPEG, or
 * to `null` if the user cancels. Encoding it anew drops the photo's location metadata.
 */
export async function pickImage(): Promise<MediaFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const side = Math.min(asset.width, asset.height);
  const image = await ImageManipulator.manipulate(asset.uri)
    .crop({
      originX: Math.floor((asset.width - side) / 2),
      originY: Math.floor((asset.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: Math.min(side, IMAGE_SIZE) })
    .renderAsync();

  for (const compress of JPEG_QUALITIES) {
    const { uri, base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && base64.length <= MAX_IMAGE_BASE64_LENGTH) return { uri, base64 };
  }
  throw new AppError(
    'invalid-input',
    `The JPEG exceeds ${MAX_IMAGE_BASE64_LENGTH} base64 characters at every quality`,
  );
}
