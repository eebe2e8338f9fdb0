import { Asset } from 'expo-asset';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import samplePhoto from '@/images/sample-photo.jpg';

import { hasRoomFor, keepPhoto } from './photo-files';

export type PhotoSource = 'camera' | 'library' | 'sample';
export type PhotoResult =
  { status: 'taken'; uri: string } | { status: 'cancelled' | 'denied' | 'unreadable' | 'no-room' };

const LONGEST_SIDE = 1280;

async function shrink(uri: string): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) <= LONGEST_SIDE) return keepPhoto(original);
  const size = width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
  return keepPhoto(await ImageManipulator.manipulate(uri).resize(size).renderAsync());
}

async function choose(source: PhotoSource): Promise<string | undefined> {
  if (source === 'sample') {
    const asset = await Asset.fromModule(samplePhoto).downloadAsync();
    return asset.localUri ?? asset.uri;
  }
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  return (await launch({ mediaTypes: 'images' })).assets?.[0]?.uri;
}

/** Gives a shrunk JPEG whose URI survives a restart. The system's library picker needs no permission. */
export async function getPhoto(source: PhotoSource): Promise<PhotoResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return { status: 'denied' };
  try {
    const uri = await choose(source);
    if (!uri) return { status: 'cancelled' };
    const shrunk = await shrink(uri);
    return hasRoomFor(shrunk) ? { status: 'taken', uri: shrunk } : { status: 'no-room' };
  } catch {
    return { status: 'unreadable' };
  }
}
