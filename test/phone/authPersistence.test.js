import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp } from 'firebase/app';
import { createFirebase } from '../../app/services/firebase/createFirebase';

// The SDK leaves the timeout of a failed request running, which would keep Jest from exiting.
jest.useFakeTimers({ advanceTimers: true });

test('Firebase Auth restores its user from AsyncStorage without a network', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const stsTokenManager = { refreshToken: 'refresh', accessToken: 'access', expirationTime: 1 };
  const storedUser = { uid: 'imran', emailVerified: false, isAnonymous: false, stsTokenManager };
  await AsyncStorage.setItem('firebase:authUser:key:[DEFAULT]', JSON.stringify(storedUser));

  const { auth } = createFirebase({ apiKey: 'key', projectId: 'demo-batchslate' });
  await auth.authStateReady();
  expect(auth.currentUser.uid).toBe('imran');
  await deleteApp(auth.app);
});
