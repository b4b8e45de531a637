import { registerRootComponent } from 'expo';

import { createNativeDevice } from '@/device/native';
import { createRoot } from '@/root';

registerRootComponent(createRoot(createNativeDevice()));
