import { resolve } from 'node:path';

import ReactNativeEnvironment from 'react-native/jest/react-native-env';

import { startStandIn, type StandIn } from '../../../e2e/support/stand-in';

/** Gives each test file a stand-in of its own, started before the app reads its server's address. */
export default class StandInEnvironment extends ReactNativeEnvironment {
  private standIn?: StandIn;

  async setup(): Promise<void> {
    await super.setup();
    this.standIn = await startStandIn(resolve(__dirname, '../../..'));
    this.global.standIn = this.standIn;
    this.global.process.env.EXPO_PUBLIC_API_URL = this.standIn.url;
    this.global.process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  }

  async teardown(): Promise<void> {
    await this.standIn?.stop();
    await super.teardown();
  }
}
