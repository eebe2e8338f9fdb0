import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

interface Options {
  detail?: string;
  onPress?: () => void;
  /** News that nobody asked for shows under the header, like a notification, and leaves the main action free. */
  news?: boolean;
}

/** An open sheet decides where a toast is drawn, so one that is just closing is waited for. */
const SHEET_CLOSE_MS = 60;

function show(type: 'success' | 'error', text: string, { detail, onPress, news }: Options): void {
  const visibilityTime = type === 'error' || onPress ? 6000 : 3500;
  setTimeout(
    () =>
      Toast.show({
        type,
        text1: text,
        text2: detail,
        visibilityTime,
        props: { onPress, news },
        ...(news && { position: 'top' }),
      }),
    SHEET_CLOSE_MS,
  );
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  show: (text: string, options: Options = {}): void => show('success', text, options),
  error: (text: string, options: Options = {}): void => show('error', text, options),
  hide: (): void => Toast.hide(),
};
