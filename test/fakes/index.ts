import type {DeviceViews} from '../../services/device/types';
import {createFakeCapabilities} from './capabilities';
import type {FakeCapabilities, FakeDeviceOptions} from './capabilities';
import * as views from './views';

export type FakeDeviceServices = FakeCapabilities & DeviceViews;

export function createFakeDeviceServices(
  options?: FakeDeviceOptions,
): FakeDeviceServices {
  return {...createFakeCapabilities(options), ...views};
}
