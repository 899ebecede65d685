import { createObservable } from './observable';

const STORAGE_KEY = 'preview-device-settings';

export const SCREEN_SIZES = {
  phone: { label: 'Phone, 390 dp', width: 390, height: 844 },
  small: { label: 'Small phone, 320 dp', width: 320, height: 640 },
  tablet: { label: 'Tablet, 820 dp', width: 820, height: 1100 },
};

const DEFAULT_SETTINGS = {
  isNetworkOn: true,
  isNetworkEventDelivered: true,
  isCameraAllowed: true,
  isStorageLow: false,
  isTextLarge: false,
  screenSize: 'phone' as keyof typeof SCREEN_SIZES,
};

export type DeviceSettings = typeof DEFAULT_SETTINGS;

export const deviceSettings = createObservable<DeviceSettings>({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
});

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  deviceSettings.setValue({ ...deviceSettings.getValue(), ...changes });
  localStorage.setItem(STORAGE_KEY, JSON.stringify(deviceSettings.getValue()));
}

/** The last thing that the app asked of the device and that a browser cannot show. */
export const lastDeviceEvent = createObservable('');
