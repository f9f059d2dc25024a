import {fireEvent, screen} from '@testing-library/react-native';

import {createBoard, setBoardRetired} from '../../services/database/boards';
import {chooseStars, saveForm, setUpApp} from '../../test/support/appFixture';
import {logSession} from '../../test/support/journal';
import {pressButton} from '../../test/support/renderMediaScreen';

const app = setUpApp();

beforeEach(async () => {
  await app.seedJournal(async database => {
    const boardId = await createBoard(database, {
      name: 'Twin fish',
      type: 'fish',
      lengthIn: 70,
    });
    await logSession(database, {
      startAt: '2026-03-07T15:00:00.000Z',
      boardId,
      manualSwellFt: 4,
      manualSwellDirDeg: 285,
      manualWindKn: 5,
      manualWindDirDeg: 0,
    });
    await setBoardRetired(database, boardId, true);
  });
  await app.renderApp();
  await fireEvent.press(await screen.findByText('Steamer Lane'));
});

it('names where swell and wind come from, with arrows to where they go', async () => {
  expect(await screen.findByLabelText(/^Swell: .*\bWNW\b/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wind: .*\bN\b/)).toBeOnTheScreen();

  // Unrotated, the arrow points south.
  const [swellArrow, windArrow] = screen.getAllByTestId('direction-arrow');
  expect(swellArrow).toHaveStyle({transform: [{rotate: '285deg'}]});
  expect(windArrow).toHaveStyle({transform: [{rotate: '0deg'}]});
});

describe('Edit', () => {
  beforeEach(async () => {
    await pressButton('Edit');
    await screen.findByText('Edit session');
  });

  it('opens the stored values, and returns with the change', async () => {
    expect(screen.getByRole('radio', {name: '4 stars'})).toBeChecked();

    await chooseStars(2);
    await saveForm();

    expect(await screen.findByLabelText(/^2 stars/)).toBeOnTheScreen();
  });

  it('keeps a retired board', async () => {
    await screen.findByText(`5'10" Twin fish`);

    await chooseStars(2);
    await saveForm();

    expect(screen.getByText('Twin fish')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  beforeEach(() => pressButton('Delete'));

  it('keeps the session when the confirmation is cancelled', async () => {
    await pressButton('Cancel');
    await pressButton('Back');

    expect(await screen.findByTestId('session-card')).toBeOnTheScreen();
  });

  it('returns to Journal without the session once confirmed', async () => {
    await pressButton('Delete session');

    expect(await screen.findByText('Log a session')).toBeOnTheScreen();
  });
});
