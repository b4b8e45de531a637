import { randomUUID } from 'node:crypto';

import type { AudioOutput, AudioOutputState } from '@/device/audio-output';
import type { Device } from '@/device/device';
import type { Display } from '@/device/display';
import { createEmitter } from '@/device/emitter';
import type { MotionSample } from '@/device/motion-sensor';
import type { Subscribe } from '@/device/subscription';

import { API_URL, FakeApiServer } from './fake-api-server';
import { FakeCamera } from './fake-camera';
import { FakeDatePicker } from './fake-date-picker';
import { FakeFloorMap } from './fake-floor-map';
import { FakeMediaPlayer } from './fake-media-player';
import { FakeFileStorage, FakeKeyValueStorage } from './fake-storage';
import { hashText } from '../fixtures/media';

const SAMPLE_INTERVAL_MS = 100;
const ACCELERATIONS = { raised: { x: 0, y: 1, z: 0 }, lowered: { x: 0, y: 0.6, z: 0.8 } };

class FakeAudioOutput implements AudioOutput {
  route: 'speaker' | 'earpiece' = 'speaker';

  private state: AudioOutputState = { hasEarpiece: true, hasExternalOutput: false };
  private readonly stateEmitter = createEmitter<AudioOutputState>();

  readonly subscribe = this.stateEmitter.subscribe;

  getState(): AudioOutputState {
    return this.state;
  }

  async setEarpieceEnabled(isEnabled: boolean): Promise<void> {
    this.route = isEnabled ? 'earpiece' : 'speaker';
  }

  changeState(changes: Partial<AudioOutputState>): void {
    this.state = { ...this.state, ...changes };
    this.stateEmitter.emit(this.state);
  }
}

class FakeDisplay implements Display {
  /** Null while the visitor's own brightness applies. */
  brightness: number | null = null;

  async overrideBrightness(brightness: number): Promise<void> {
    this.brightness = brightness;
  }

  async restoreBrightness(): Promise<void> {
    this.brightness = null;
  }
}

export class FakeDevice implements Device {
  readonly apiUrl = API_URL;
  readonly httpAdapter: Device['httpAdapter'];
  readonly audioPlayer: FakeMediaPlayer;
  readonly videoPlayer: FakeMediaPlayer;
  readonly fileStorage: FakeFileStorage;
  readonly keyValueStorage: FakeKeyValueStorage;
  readonly secureStorage: FakeKeyValueStorage;
  readonly camera = new FakeCamera();
  readonly datePicker = new FakeDatePicker();
  readonly floorMap = new FakeFloorMap();
  readonly crypto = {
    generateUuid: randomUUID,
    hashSha256: async (text: string) => hashText(text),
  };
  readonly links = { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) };
  readonly audioOutput = new FakeAudioOutput();
  readonly display = new FakeDisplay();
  readonly motionSensor = createEmitter<MotionSample>();
  readonly haptics = { notify: jest.fn() };
  readonly setSystemColorScheme = jest.fn();
  readonly reportError = jest.fn();

  private readonly connectivityEmitter = createEmitter<boolean>();
  private readonly foregroundEmitter = createEmitter<boolean>();
  private sensorTimeMs = 0;

  /** With `previousDevice`, this is the same phone after the app was killed: only storage stays. */
  constructor(
    readonly server = new FakeApiServer(),
    previousDevice?: FakeDevice,
  ) {
    this.httpAdapter = server.httpAdapter;
    this.audioPlayer = new FakeMediaPlayer(server);
    this.videoPlayer = new FakeMediaPlayer(server);
    this.fileStorage = new FakeFileStorage(server, new Map(previousDevice?.fileStorage.files));
    this.secureStorage = new FakeKeyValueStorage(new Map(previousDevice?.secureStorage.values));
    this.keyValueStorage = new FakeKeyValueStorage(new Map(previousDevice?.keyValueStorage.values));
  }

  readonly subscribeToForeground = this.foregroundEmitter.subscribe;
  readonly subscribeToConnectivity: Subscribe<boolean> = (listener) => {
    listener(this.server.network !== 'offline');
    return this.connectivityEmitter.subscribe(listener);
  };

  setOnline(isOnline: boolean): void {
    this.server.network = isOnline ? 'online' : 'offline';
    this.connectivityEmitter.emit(isOnline);
  }

  setForeground(isForeground: boolean): void {
    this.foregroundEmitter.emit(isForeground);
  }

  holdPose(pose: keyof typeof ACCELERATIONS, durationMs = 600): void {
    for (let elapsedMs = 0; elapsedMs <= durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
      this.sensorTimeMs += SAMPLE_INTERVAL_MS;
      this.motionSensor.emit({ ...ACCELERATIONS[pose], timestampMs: this.sensorTimeMs });
    }
  }
}
