import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from './render-app';

export async function layOutMap(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 680 };
  await fireEvent(screen.getByTestId('map-area'), 'layout', { nativeEvent: { layout } });
}

export async function renderMap(url = '/map'): Promise<RenderedApp> {
  const app = await renderApp(url);
  await layOutMap();
  return app;
}

export function listMarkerIds({ device }: RenderedApp): string[] {
  return device.floorMap.markers.map(({ id }) => id);
}
