import type { Camera } from '@/device/camera';

export class FakeCamera implements Camera {}
