import { createStore } from 'zustand/vanilla';

export const SIMULATOR_STORAGE_KEY = 'preview-simulator';

/** The conditions that a browser lacks. public/panel.html edits them through localStorage. */
export type SimulatorState = {
  isRaised: boolean;
  hasHeadphones: boolean;
  isOffline: boolean;
  freeMegabytes: number;
  cameraPermission: 'undetermined' | 'granted' | 'denied';
  /** The QR code in front of the camera, or an empty string. */
  qrPayload: string;
};

const DEFAULT_STATE: SimulatorState = {
  isRaised: false,
  hasHeadphones: false,
  isOffline: false,
  freeMegabytes: 8000,
  cameraPermission: 'undetermined',
  qrPayload: '',
};

function readState(): SimulatorState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(SIMULATOR_STORAGE_KEY) ?? '{}') };
}

export const simulatorStore = createStore(readState);

addEventListener('storage', () => simulatorStore.setState(readState()));

/** Publishes what a phone would do physically. The panel and the end-to-end tests read it. */
export function publishDeviceState(name: 'audioOutput' | 'brightness', value: string): void {
  document.documentElement.dataset[name] = value;
}
