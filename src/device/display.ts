export interface Display {
  /** Holds `brightness` (0 to 1) and keeps the screen awake, until `restoreBrightness`. */
  overrideBrightness(brightness: number): Promise<void>;
  restoreBrightness(): Promise<void>;
}
