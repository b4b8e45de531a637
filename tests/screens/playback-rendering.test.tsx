import * as textModule from '@/components/ui/text';

import { perform, press, renderApp } from '../support/render-app';

test('a position update re-renders only the scrubber', async () => {
  // Every part of every screen has text, so this spy sees any part that renders.
  const renderText = jest.spyOn(textModule, 'Text');
  const { device } = await renderApp('/tour/harbour-tour');
  await press('Start tour');
  renderText.mockClear();

  await perform(() => device.audioPlayer.advanceTo(20));

  const renderedTexts = renderText.mock.calls.map(([{ children }]) => [children].flat().join(''));
  expect(renderedTexts).toEqual(['0:20', '−0:40']);
});
