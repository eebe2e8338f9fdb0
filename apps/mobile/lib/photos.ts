import { Asset } from 'expo-asset';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import samplePhoto from '@/images/sample-photo.jpg';

import { hasRoomFor, keepPhoto } from './photo-files';
import { storage } from './storage';

export type PhotoSource = 'camera' | 'library' | 'sample';
export type PhotoResult =
  { status: 'taken'; uri: string } | { status: 'cancelled' | 'denied' | 'unreadable' | 'no-room' };

const LONGEST_SIDE = 1280;
/** These can be see-through, which a JPEG would turn black. */
const MAY_BE_CUT_OUT = /png|webp|gif|avif/;
/** Names the field that the camera or the picker was opened for. */
const ASKER_KEY = 'photo-asker';

type Picked = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'mimeType'>;

async function shrink({ uri, mimeType = '' }: Picked): Promise<string> {
  const format = MAY_BE_CUT_OUT.test(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) <= LONGEST_SIDE) return keepPhoto(original, format);
  const size = width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
  return keepPhoto(await ImageManipulator.manipulate(uri).resize(size).renderAsync(), format);
}

async function choose(source: PhotoSource, asker: string): Promise<Picked | undefined> {
  if (source === 'sample') {
    const asset = await Asset.fromModule(samplePhoto).downloadAsync();
    return { uri: asset.localUri ?? asset.uri };
  }
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  if (Platform.OS === 'android') storage.set(ASKER_KEY, asker);
  const { assets } = await launch({ mediaTypes: 'images' });
  storage.remove(ASKER_KEY);
  return assets?.[0];
}

async function keep(picking: Promise<Picked | undefined>): Promise<PhotoResult> {
  try {
    const picked = await picking;
    if (!picked) return { status: 'cancelled' };
    const uri = await shrink(picked);
    return hasRoomFor(uri) ? { status: 'taken', uri } : { status: 'no-room' };
  } catch {
    return { status: 'unreadable' };
  }
}

/** Gives a shrunk picture whose URI survives a restart. The system's library picker needs no permission. */
export async function getPhoto(source: PhotoSource, asker: string): Promise<PhotoResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return { status: 'denied' };
  return keep(choose(source, asker));
}

/** Android may end the app while the camera is open. This gives the photo to the field that asked, and to no other. */
export function recoverPhoto(asker: string): Promise<PhotoResult> | undefined {
  if (storage.getString(ASKER_KEY) !== asker) return undefined;
  storage.remove(ASKER_KEY);
  return keep(
    ImagePicker.getPendingResultAsync().then((result) =>
      result && 'assets' in result ? result.assets?.[0] : undefined,
    ),
  );
}
