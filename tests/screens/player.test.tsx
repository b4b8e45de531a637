import { fireEvent, screen } from '@testing-library/react-native';

import { buildingTour, toTourLists } from '../fixtures/catalog';
import { perform, press, renderApp } from '../support/render-app';
import { renderWithCatalog } from '../support/render-with-catalog';

async function playStop(title: string, tourId = 'harbour-tour') {
  const app = await renderApp(`/tour/${tourId}`);
  await press(new RegExp(`^${title}`));
  return app;
}

async function incrementSlider(name: string | RegExp) {
  await fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

describe('Tour Player', () => {
  test('shows the stop’s picture and transcript', async () => {
    await playStop('Red Sails');

    expect(screen.getByRole('button', { name: 'Look closer: Picture of Red Sails' })).toBeVisible();
    expect(screen.getByText('Transcript of Red Sails.')).toBeVisible();
  });

  test('the picture opens in the zoom viewer while the stop plays on', async () => {
    const { device } = await playStop('Red Sails');

    await press(/^Look closer/);

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeVisible();
    expect(device.audioPlayer.isPlaying).toBe(true);
  });

  test('says where the next stop is', async () => {
    await playStop('Welcome');

    expect(
      screen.getByRole('button', { name: 'Up next, Red Sails, Floor 3, Wing B' }),
    ).toBeVisible();
  });

  test('a screen reader can move the position', async () => {
    const { device } = await playStop('Welcome');

    await incrementSlider('Position');

    expect(device.audioPlayer.positionSec).toBeCloseTo(10);
  });

  test('the stop list plays another stop', async () => {
    const { device } = await playStop('Welcome');

    await press('Stop list');
    await press(/^The Ferryman/);

    expect(device.audioPlayer.playedTitles).toEqual(['Welcome', 'The Ferryman']);
  });

  test('a chosen speed applies at once', async () => {
    const { device } = await playStop('Welcome');

    await press('1× Speed');
    await press('0.75×', 'radio');

    expect(device.audioPlayer.rate).toBe(0.75);
  });

  test('a stop that failed to load plays after a retry', async () => {
    const { device, server } = await playStop('Welcome');
    server.network = 'offline';
    await press('Next stop');

    server.network = 'online';
    await press('Try again');

    expect(device.audioPlayer.playedTitles).toEqual(['Welcome', 'Red Sails']);
  });

  test('the mini player pauses from another screen', async () => {
    const { device } = await playStop('Welcome');
    await press('Minimise player');

    await press('Pause');

    expect(device.audioPlayer.isPlaying).toBe(false);
  });

  test('Home offers to continue after a restart', async () => {
    const app = await playStop('Red Sails');
    const { device } = await app.restart('/');

    await press(/^Continue, Harbour Stories/);

    expect(device.audioPlayer.playedTitles).toEqual(['Red Sails']);
  });

  test('Home does not repeat the tour that the mini player holds', async () => {
    await playStop('Red Sails');
    await press('Minimise player');

    await press('Back');

    expect(screen.getByRole('button', { name: /^Tours, / })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Continue, Harbour Stories/ })).toBeNull();
  });

  test('Home still offers an unfinished tour after another one ends', async () => {
    const app = await playStop('Red Sails');
    await perform(() => app.services.playback.endTour('detectives'));

    await app.restart('/');

    expect(screen.getByRole('button', { name: /^Continue, Harbour Stories/ })).toBeVisible();
  });

  test('the finish screen counts the heard stops', async () => {
    const { device } = await playStop('The Ferryman');
    await perform(() => device.audioPlayer.finishTrack());

    await press('Finish tour');

    expect(screen.getByText('You heard 1 of 4 stops.')).toBeVisible();
  });

  test('the finish screen plays a stop that was missed', async () => {
    const { device } = await playStop('The Ferryman');
    await press('Finish tour');

    await press(/^Red Sails/);

    expect(device.audioPlayer.playedTitles).toEqual(['The Ferryman', 'Red Sails']);
  });

  test('a tour is complete once every stop has been heard', async () => {
    const { device } = await playStop('First Light', 'mist-tour');
    await perform(() => device.audioPlayer.finishTrack());

    await press('Finish tour');

    expect(screen.getByText('Tour complete')).toBeVisible();
  });

  test('an ended tour no longer offers to continue', async () => {
    await playStop('Red Sails');
    await press('Minimise player');

    await press('End tour');

    expect(screen.getByRole('button', { name: 'Start tour' })).toBeVisible();
  });
});

describe('Raise to ear', () => {
  test('acceptance check 6: raise the phone and sound moves to the earpiece; lowering returns it to the speaker', async () => {
    const { device } = await playStop('Welcome');
    expect(screen.getByRole('switch', { name: 'Raise to ear' })).toBeChecked();

    await perform(() => device.holdPose('raised'));
    expect(device.audioOutput.route).toBe('earpiece');

    await perform(() => device.holdPose('lowered'));
    expect(device.audioOutput.route).toBe('speaker');
  });

  test('acceptance check 7: on a video stop the output stays on the speaker and the earphones notice is visible', async () => {
    const { device } = await playStop('Making a print');

    await perform(() => device.holdPose('raised'));

    expect([device.videoPlayer.isPlaying, device.audioOutput.route]).toEqual([true, 'speaker']);
    expect(screen.getByText(/Please use earphones/)).toBeVisible();
  });

  test('a cheek’s tap on the cover keeps the earpiece', async () => {
    const { device } = await playStop('Welcome');
    await perform(() => device.holdPose('raised'));

    await press('Hold to use the speaker');

    expect(device.audioOutput.route).toBe('earpiece');
  });

  test('the on-screen switch moves sound to the earpiece', async () => {
    const { device } = await playStop('Welcome');

    await press('Earpiece', 'switch');

    expect(device.audioOutput.route).toBe('earpiece');
  });
});

describe('Kids tour', () => {
  test('a wrong answer gives a hint', async () => {
    await playStop('Count the boats', 'detectives');

    await press('Five');

    expect(screen.getByText('Look behind the big boat.')).toBeVisible();
  });

  test('a wrong answer is ruled out', async () => {
    await playStop('Count the boats', 'detectives');

    await press('Five');

    expect(screen.getByRole('button', { name: 'Five' })).toBeDisabled();
  });

  test('the right answer earns a stamp, also after a wrong one', async () => {
    await playStop('Count the boats', 'detectives');
    await press('Five');

    await press('Two');

    expect(screen.getByRole('img', { name: '1 of 2 stamps' })).toBeVisible();
  });

  test('the finish screen leads to the first missing stamp', async () => {
    await playStop('Find the sun', 'detectives');
    await press('Two');
    await press('Finish tour');

    await press('Find a missing stamp');

    expect(screen.getByRole('heading', { name: 'Count the boats' })).toBeVisible();
  });

  test('starting a completed tour gives an empty stamp card', async () => {
    const app = await playStop('Circles', 'safari');
    await press('Two');
    await press('Finish tour');
    await app.restart('/tour/safari');

    await press('Start tour');

    expect(screen.getByRole('img', { name: '0 of 1 stamp' })).toBeVisible();
  });

  test('"Start again" gives a sibling an empty stamp card', async () => {
    await playStop('Find the sun', 'detectives');
    await press('Two');
    await press('Finish tour');

    await press('Start again');

    expect(screen.getByRole('heading', { name: 'Count the boats' })).toBeVisible();
    expect(screen.getByRole('img', { name: '0 of 2 stamps' })).toBeVisible();
  });
});

describe('Building history tour', () => {
  test('names the building that a stop is in', async () => {
    const stops = buildingTour.stops.map((stop) => ({ ...stop, pinId: 'pin-102' }));
    await renderWithCatalog('/tour/building', toTourLists([{ ...buildingTour, stops }]));

    await press(/^The colonnade/);

    expect(screen.getByText('No. 501 · Floor 3 · Wing B, Customs House')).toBeVisible();
  });

  test('a year on the timeline plays its stop', async () => {
    const { device } = await playStop('The colonnade', 'building');

    await press('Go to 1939');

    expect(device.audioPlayer.playedTitles.at(-1)).toBe('The copper dome');
  });

  test('the then-and-now comparison can be moved without dragging', async () => {
    await playStop('The copper dome', 'building');

    await incrementSlider(/^Compare then and now/);

    expect(screen.getByRole('slider', { name: /^Compare/ })).toHaveAccessibilityValue({ now: 75 });
  });
});

test('returning to the player from another screen does not stack a second player', async () => {
  const app = await playStop('Red Sails');
  await press('About this artwork');
  await press(/^Open player/);

  await press('Minimise player');
  await press('Back');

  expect(app.getPathname()).toBe('/tour/harbour-tour');
});
