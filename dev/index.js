import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../app/App';
import { createBrowserFileStore } from './app/browserFileStore';
import { connectToEmulators } from './app/connectToEmulators';
import { createLocalMediaStore } from './app/localMediaStore';
import { createPhoneFileStore } from './app/phoneFileStore';
import { createLocalPushGateway } from './localPushGateway';

const isBrowser = Platform.OS === 'web';
const appOrigin = isBrowser ? globalThis.location.origin : `http://${Constants.expoConfig.hostUri}`;
const fileStore = isBrowser ? createBrowserFileStore() : createPhoneFileStore();
const services = {
  firebase: connectToEmulators(appOrigin),
  mediaStore: createLocalMediaStore(fileStore, appOrigin),
  pushGateway: createLocalPushGateway(),
};

registerRootComponent(() => <App {...services} />);
