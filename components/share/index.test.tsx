import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {PixelRatio} from 'react-native';

import type {NewSession} from '../../models/sessionEdit';
import {createSpot} from '../../services/database/customSpots';
import {
  createCapture,
  logSession,
  STEAMER_LANE,
} from '../../test/support/journal';
import {setUpMediaService} from '../../test/support/mediaFixture';
import {
  firePhotoEvent,
  pressButton,
  renderMediaScreen,
} from '../../test/support/renderMediaScreen';
import {ShareCardScreen} from '.';

const fixture = setUpMediaService();
const START = {spotId: STEAMER_LANE, startAt: '2025-01-05T12:00:00.000Z'};

async function openCard(sessionId = fixture.sessionId): Promise<void> {
  await renderMediaScreen(fixture, 'ShareCard', ShareCardScreen, {sessionId});
  await screen.findByRole('button', {name: 'Share'});
}

async function openCardOfNewSession(
  values: Partial<NewSession>,
): Promise<void> {
  await openCard(
    (await logSession(fixture.database, {...START, ...values})).id,
  );
}

async function openCardWithPhoto(): Promise<void> {
  await fixture.attachItem();
  await openCard();
  await firePhotoEvent('preview', 'display');
}

function getCardDescription(): string {
  return screen.getByLabelText(/^Card preview/).props['aria-label'];
}

describe('the content', () => {
  it('is the spot, date, stars, waves, wind and tide, without the station', async () => {
    await openCardOfNewSession({
      waveHeightFt: 6,
      capturedConditions: createCapture(START),
    });

    expect(getCardDescription()).toMatch(
      /: Steamer Lane · Sunday, January 5, 2025 · .* · 4 stars · Waves 6 ft · Wind 11 kn W · Tide 3.2 ft$/,
    );
    expect(screen.getByTestId('card-tide-curve')).toBeOnTheScreen();
    expect(screen.queryByText(/Santa Cruz/)).toBeNull();
  });

  it('shows zero as a value', async () => {
    await openCardOfNewSession({
      waveHeightFt: 0,
      manualWindKn: 0,
      manualWindDirDeg: 0,
      manualTideFt: 0,
    });

    expect(getCardDescription()).toMatch(
      /Waves 0 ft · Wind 0 kn N · Tide 0 ft$/,
    );
  });

  it('leaves out missing conditions', async () => {
    await openCardOfNewSession({});

    expect(getCardDescription()).toMatch(/4 stars$/);
    expect(screen.queryByTestId('card-tide-curve')).toBeNull();
  });

  it('says when the forecast is a sample', async () => {
    await openCardOfNewSession({
      capturedConditions: createCapture(START, {isSampleForecast: true}),
    });

    expect(screen.getByText('Sample forecast')).toBeOnTheScreen();
  });

  it('hides the name of a custom spot until the switch is turned off', async () => {
    const spotId = await createSpot(fixture.database, {
      name: 'Farm gate',
      lat: 37,
      lon: -122,
    });
    await openCardOfNewSession({spotId});
    expect(screen.queryByText('Farm gate')).toBeNull();

    await fireEvent(
      screen.getByLabelText('Keep the spot secret'),
      'valueChange',
      false,
    );

    expect(screen.getByText('Farm gate')).toBeOnTheScreen();
  });

  it.each([2, 2.75, 3])(
    'has text of the same pixel size at the pixel ratio %d, whatever the system text size',
    async pixelRatio => {
      jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

      await openCard();

      const title = screen.getByText('Steamer Lane');
      expect(title).toHaveProp('allowFontScaling', false);
      expect(title.props.style.fontSize * pixelRatio).toBeCloseTo(117);
    },
  );
});

describe('sharing', () => {
  it('is disabled until the preview shows the photo', async () => {
    await fixture.attachItem();
    await openCard();
    expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();

    await firePhotoEvent('preview', 'display');

    expect(screen.getByRole('button', {name: 'Share'})).toBeEnabled();
  });

  it('captures only after the captured view shows the photo', async () => {
    const captureView = jest.spyOn(fixture.device.images, 'captureView');
    await openCardWithPhoto();

    await pressButton('Share');
    expect(captureView).not.toHaveBeenCalled();
    await firePhotoEvent('capture', 'display');

    await waitFor(() =>
      expect(fixture.device.controls.sharedFiles).toHaveLength(1),
    );
  });

  it('shares nothing and says so when the photo fails to load', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await openCardWithPhoto();

    await pressButton('Share');
    await firePhotoEvent('capture', 'error');

    expect(
      await screen.findByText(/^The card couldn’t be made/),
    ).toBeOnTheScreen();
    expect(fixture.device.controls.sharedFiles).toEqual([]);
  });
});

describe('Save image', () => {
  it('saves the card and leaves no temporary file', async () => {
    await openCard();

    await pressButton('Save image');

    await screen.findByText('Saved to your photos');
    expect(fixture.device.controls.savedImages).toHaveLength(1);
    await waitFor(() =>
      expect(fixture.device.files.getTemporaryFileCount()).toBe(0),
    );
  });

  it('offers system settings when the permission is denied', async () => {
    const {controls} = fixture.device;
    controls.setPermission('savePhotos', 'denied');
    await openCard();

    await pressButton('Save image');
    await pressButton('Open settings');

    await waitFor(() => expect(controls.getSettingsOpenCount()).toBe(1));
    expect(controls.savedImages).toEqual([]);
  });
});
