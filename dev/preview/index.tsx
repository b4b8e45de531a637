import '@expo/metro-runtime';
import './text-inputs.css';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { createRoot } from '@/root';

import { createPreviewDevice } from './stand-ins';

async function startPreview(): Promise<void> {
  const response = await fetch('/generated/config.json');
  const { apiPort }: { apiPort: number } = await response.json();
  registerRootComponent(createRoot(createPreviewDevice(`http://${location.hostname}:${apiPort}`)));
}

// Hides inactive tabs, as a phone does.
enableScreens();
void startPreview();
