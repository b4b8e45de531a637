import { screen } from '@testing-library/react-native';

import { perform, press, renderApp } from '../support/render-app';
import { renderWithCatalog } from '../support/render-with-catalog';

function listTourTitles() {
  return screen
    .queryAllByRole('button', { name: /\d+ stops?/ })
    .map((card) => card.props.accessibilityLabel.split(', ')[1]);
}

async function typeStopNumber(digits: string) {
  for (const digit of digits) await press(digit);
}

describe('Tours', () => {
  test('groups tours as Displays, Special Exhibitions, Building History and Kids', async () => {
    await renderApp('/tours');

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

    expect(headings).toEqual([
      'Tours',
      'Displays',
      'Special Exhibitions',
      'Building History',
      'Kids',
    ]);
  });

  test('shows the audience, duration and stop count of a tour', async () => {
    await renderApp('/tours');

    expect(
      screen.getByRole('button', { name: 'Adults, Harbour Stories, 4 min · 4 stops' }),
    ).toBeVisible();
  });

  test('acceptance check 11: filter to Kids, and exactly the two children’s tours are listed', async () => {
    await renderApp('/tours');

    await press('Kids', 'radio');

    expect(listTourTitles()).toEqual(['Harbour Detectives', 'Shape Safari']);
  });

  test('omits the tour of an exhibition that has ended', async () => {
    await renderApp('/tours');

    await press('Special Exhibitions', 'radio');

    expect(listTourTitles()).toEqual(['Mist and Mountain']);
  });

  test('a link to the tour of an ended exhibition says that it is not available', async () => {
    await renderApp('/tour/salt-tour');

    expect(screen.getByText('This isn’t available')).toBeVisible();
  });

  test('explains a museum without tours', async () => {
    await renderWithCatalog('/tours', { tours: [], stops: [] });

    expect(screen.getByText('No tours yet')).toBeVisible();
  });
});

describe('Tour Detail without a connection', () => {
  test('warns that a tour is not downloaded', async () => {
    const { device } = await renderApp('/tour/harbour-tour');

    await perform(() => device.setOnline(false));

    expect(screen.getByText(/this tour isn’t downloaded/)).toBeVisible();
  });

  test('shows no warning for a downloaded tour', async () => {
    const { device } = await renderApp('/tour/harbour-tour');
    await press(/^Download Harbour Stories/);

    await perform(() => device.setOnline(false));

    expect(screen.queryByText(/this tour isn’t downloaded/)).toBeNull();
  });
});

describe('Keypad', () => {
  test('plays a downloaded stop by its number, offline', async () => {
    const { device } = await renderApp('/tours');
    await press(/^Download Harbour Stories/);
    await perform(() => device.setOnline(false));
    await press('Type a stop number');

    await typeStopNumber('104');
    await press('Play stop');

    expect(device.audioPlayer.playedTitles).toEqual(['The Ferryman']);
  });

  test('finds no stop of an ended exhibition', async () => {
    await renderApp('/keypad');

    await typeStopNumber('901');

    expect(screen.getByText('No stop has the number 901')).toBeVisible();
  });
});
