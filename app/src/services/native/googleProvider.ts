import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { GoogleProvider } from '../identity';

export interface GoogleSettings {
  googleWebClientId?: string;
  googleIosClientId?: string;
}

export function createGoogleProvider({
  googleWebClientId,
  googleIosClientId,
}: GoogleSettings): GoogleProvider | null {
  if (!googleWebClientId || (Platform.OS === 'ios' && !googleIosClientId)) return null;
  GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });

  return {
    async authorize() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Otherwise Android skips the account chooser and reuses the previous learner's account.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken) throw new Error('Google returned no idToken');
      return { identityToken: response.data.idToken };
    },
  };
}
