import {fireEvent, screen} from '@testing-library/react-native';

import spots from '../../assets/spots.json';
import {setUpApp} from '../../test/support/appFixture';

const app = setUpApp();

async function openSpotPicker(): Promise<void> {
  await app.openForm();
  await fireEvent.press(screen.getByTestId('spot-field'));
}

function getListedSpotNames(): string[] {
  const spotNames = new Set(spots.map(spot => spot.name));
  return screen
    .getAllByText(/./)
    .map(text => text.props.children)
    .filter(text => spotNames.has(text));
}

it('lists the nearest spots first', async () => {
  app.deviceServices.controls.setPosition({lat: -8.815, lon: 115.088});
  await openSpotPicker();

  await screen.findByText('Nearest');
  expect(getListedSpotNames()[0]).toBe('Uluwatu');
});

describe('with location denied', () => {
  beforeEach(async () => {
    app.deviceServices.controls.setPermission('location', 'denied');
    await openSpotPicker();
    await screen.findByText('A to Z');
  });

  it('lists the spots alphabetically', () => {
    expect(getListedSpotNames().slice(0, 3)).toEqual([
      'Agate Beach',
      'Ala Moana Bowls',
      'Alexandra Headland',
    ]);
  });

  it('links to system settings', async () => {
    await fireEvent.press(await screen.findByText('Open settings'));

    expect(app.deviceServices.controls.getSettingsOpenCount()).toBe(1);
  });
});
