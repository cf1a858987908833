import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionsService } from '../recorder';

export function createPermissionsService(): PermissionsService {
  return {
    async requestMicrophone() {
      const status = await request(
        Platform.OS === 'ios'
          ? PERMISSIONS.IOS.MICROPHONE
          : PERMISSIONS.ANDROID.RECORD_AUDIO,
      );
      return status === RESULTS.GRANTED ? 'granted' : 'denied';
    },
    openSystemSettings: () => openSettings('application'),
  };
}
