import {CameraRoll as SystemCameraRoll} from '@react-native-camera-roll/camera-roll';

import type {CameraRoll} from './types';

export const cameraRoll: CameraRoll = {
  async saveImage(uri) {
    await SystemCameraRoll.saveAsset(uri, {type: 'photo'});
  },
};
