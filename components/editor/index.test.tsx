import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import type {Media, Overlay, PhotoEdit} from '../../models/media';
import {EMPTY_EDIT, MAX_OVERLAY_COUNT} from '../../models/photoEdit';
import {setUpMediaService} from '../../test/support/mediaFixture';
import {
  firePhotoEvent,
  pressButton,
  PREVIOUS_SCREEN_TEXT,
  renderMediaScreen,
} from '../../test/support/renderMediaScreen';
import {PhotoEditorScreen} from '.';

/** The 4000×3000 photo fills this canvas exactly. */
const CANVAS_SIZE = {width: 400, height: 300};
const STICKER: Overlay = {
  type: 'sticker',
  value: 'shaka',
  x: 0.5,
  y: 0.5,
  scale: 0.2,
  rotation: 0,
  color: '#FFFFFF',
};
const STICKER_LABEL = 'Sticker: Shaka';

const fixture = setUpMediaService();

async function openEditor(overlays: Overlay[] = []): Promise<void> {
  const photoEdit: PhotoEdit = {...EMPTY_EDIT, overlays};
  await renderMediaScreen(fixture, 'PhotoEditor', PhotoEditorScreen, {
    original: await fixture.attachItem(),
    photoEdit,
    target: 'journal',
  });
  await fireEvent(screen.getByTestId('editor-canvas'), 'layout', {
    nativeEvent: {layout: CANVAS_SIZE},
  });
  await firePhotoEvent('preview', 'display');
}

async function readSavedEdit(): Promise<Media | undefined> {
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return (await fixture.listItems()).find(item => item.editedFromId !== null);
}

async function saveOverlays(): Promise<Overlay[] | undefined> {
  await pressButton('Save');
  await firePhotoEvent('capture', 'display');
  return (await readSavedEdit())?.photoEdit?.overlays;
}

async function runAction(label: string, actionName: string): Promise<void> {
  await fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

async function submitText(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Your text'), text);
  await pressButton('Done');
}

/** Drags from `start` while pinching to twice the size and turning a quarter. */
async function performTwoFingerGesture(start: {
  x: number;
  y: number;
}): Promise<void> {
  const gestures = ['pan', 'pinch', 'rotation'].map(name =>
    createGestureController(`overlay-${name}`),
  );
  const [pan, pinch, rotation] = gestures;
  await act(async () => {
    gestures.forEach(gesture => gesture.begin(start));
    gestures.forEach(gesture => gesture.activate());
    pan.update({translationX: 40, translationY: -30, numberOfPointers: 2});
    pinch.update({scale: 2});
    rotation.update({rotation: Math.PI / 2});
    gestures.forEach(gesture => gesture.end());
  });
}

describe('gestures', () => {
  it('move, scale and rotate the touched overlay together', async () => {
    await openEditor([STICKER]);

    await performTwoFingerGesture({x: 200, y: 150});

    expect(await saveOverlays()).toEqual([
      {...STICKER, x: 0.6, y: 0.4, scale: 0.4, rotation: 90},
    ]);
  });

  it('scale and rotate the selection, without moving it, from the background', async () => {
    await openEditor([STICKER]);
    await runAction(STICKER_LABEL, 'activate');

    await performTwoFingerGesture({x: 20, y: 20});

    expect(await saveOverlays()).toEqual([
      {...STICKER, scale: 0.4, rotation: 90},
    ]);
  });

  it('are undone in one step', async () => {
    await openEditor([STICKER]);
    await performTwoFingerGesture({x: 200, y: 150});
    await waitFor(() =>
      expect(screen.getByRole('button', {name: 'Undo'})).toBeEnabled(),
    );

    await pressButton('Undo');

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });
});

describe('screen-reader actions', () => {
  it('move, scale and rotate an overlay', async () => {
    await openEditor([STICKER]);

    await runAction(STICKER_LABEL, 'moveRight');
    await runAction(STICKER_LABEL, 'enlarge');
    await runAction(STICKER_LABEL, 'turnLeft');

    expect(await saveOverlays()).toEqual([
      {...STICKER, x: 0.54, scale: expect.closeTo(0.24), rotation: 345},
    ]);
  });

  it('remove an overlay, which Undo and Redo reverse and repeat', async () => {
    await openEditor([STICKER]);
    await runAction(STICKER_LABEL, 'remove');

    await pressButton('Undo');
    expect(screen.getByLabelText(STICKER_LABEL)).toBeOnTheScreen();
    await pressButton('Redo');

    expect(screen.queryByLabelText(STICKER_LABEL)).toBeNull();
  });
});

describe('text', () => {
  it('is added upright on a rotated photo, in the chosen color and size', async () => {
    await openEditor();
    await pressButton('Rotate');

    await pressButton('Text');
    await submitText(' Dawn  patrol ');
    await fireEvent.press(screen.getByRole('radio', {name: 'Coral'}));
    await fireEvent.press(screen.getByRole('radio', {name: 'M'}));

    expect(await saveOverlays()).toMatchObject([
      {
        value: 'Dawn patrol',
        color: '#FF6B57',
        scale: expect.closeTo(0.08, 5),
        rotation: 270,
      },
    ]);
  });

  it('is edited by activating it while it is selected', async () => {
    await openEditor([{...STICKER, type: 'text', value: 'Dusk'}]);

    await runAction('Text: Dusk', 'activate');
    await runAction('Text: Dusk', 'activate');
    await submitText('Dawn');

    expect(screen.getByLabelText('Text: Dawn')).toBeOnTheScreen();
  });

  it('is not added when blank', async () => {
    await openEditor();

    await pressButton('Text');
    await submitText('  ');

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });
});

it('refuses more overlays than the server stores', async () => {
  await openEditor(Array(MAX_OVERLAY_COUNT).fill(STICKER));

  await fireEvent.press(screen.getByText('Sticker'));

  expect(await screen.findByText(/^A photo holds up to 100/)).toBeOnTheScreen();
});

it('keeps a sticker that this version does not know', async () => {
  const unknownSticker = {...STICKER, value: 'constructor'};
  await openEditor([unknownSticker]);

  await pressButton('Rotate');

  expect(await saveOverlays()).toEqual([unknownSticker]);
});

describe('Save', () => {
  it('keeps the full resolution of a crop chosen on the rotated photo', async () => {
    fixture.device.controls.cropResults.push({
      x: 0,
      y: 0,
      width: 2400,
      height: 3001,
    });
    await openEditor();
    await pressButton('Rotate');
    await pressButton('4:5');
    await screen.findByRole('button', {name: 'Original'});

    await pressButton('Save');

    expect(await readSavedEdit()).toMatchObject({width: 2400, height: 3000});
    expect(fixture.device.files.getTemporaryFileCount()).toBe(0);
  });

  it('writes nothing without a change', async () => {
    await openEditor([STICKER]);

    await pressButton('Save');

    expect(await readSavedEdit()).toBeUndefined();
  });

  it('can be repeated after a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await openEditor([STICKER]);
    await pressButton('Rotate');
    await pressButton('Save');

    await firePhotoEvent('capture', 'error');

    await screen.findByText(/^That didn’t save/);
    expect(await saveOverlays()).toEqual([STICKER]);
  });
});

describe('Cancel', () => {
  it('leaves at once without a change', async () => {
    await openEditor([STICKER]);

    await pressButton('Cancel');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  });

  it('asks first, and then discards a change', async () => {
    await openEditor();
    await pressButton('Rotate');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(await readSavedEdit()).toBeUndefined();
  });
});
