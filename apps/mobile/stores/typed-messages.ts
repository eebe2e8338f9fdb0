import { create } from 'zustand';

import { onUserChange } from './session';

/** What has been typed and not yet sent, by order, so that a look at the map loses no words. */
const useTypedMessages = create<Record<string, string>>(() => ({}));

onUserChange(() => useTypedMessages.setState({}, true));

export function useTyped(orderId: string): string {
  return useTypedMessages((typed) => typed[orderId] ?? '');
}

export function keepTyped(orderId: string, text: string): void {
  useTypedMessages.setState({ [orderId]: text });
}
