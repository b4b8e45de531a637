import type { Camera } from '@/device/camera';

export const previewCamera: Camera = {};
