import {act, screen, waitFor, within} from '@testing-library/react-native';

import type {SurfSession} from '../../models/session';
import type {Database} from '../../services/database/database';
import {updateSession} from '../../services/database/sessions';
import {createFakeDeviceServices} from '../../test/fakes';
import {createTestDatabase} from '../../test/support/database';
import {logSession} from '../../test/support/journal';
import {renderWithDatabase} from '../../test/support/renderWithDatabase';
import {SessionCardConditions} from './SessionCardConditions';
import {SessionList} from './SessionList';

// This child renders whenever its card does, so its calls record the cards' renders.
jest.mock('./SessionCardConditions', () => ({
  SessionCardConditions: jest.fn(() => null),
}));

const deviceServices = createFakeDeviceServices();
let database: Database;
let sessions: SurfSession[];

function JournalList() {
  return <SessionList filter={{}} />;
}

function getRenderedSessionIds(): Set<string> {
  return new Set(
    jest
      .mocked(SessionCardConditions)
      .mock.calls.map(([props]) => props.session.id),
  );
}

beforeEach(async () => {
  database = await createTestDatabase();
  sessions = [];
  for (const day of [1, 2, 3]) {
    sessions.push(
      await logSession(database, {startAt: `2026-03-0${day}T15:00:00Z`}),
    );
  }
  await renderWithDatabase(JournalList, database, deviceServices);
  await waitFor(() =>
    expect(screen.getAllByTestId('session-card')).toHaveLength(3),
  );
  jest.mocked(SessionCardConditions).mockClear();
});

afterAll(() => deviceServices.controls.dispose());

it('renders only the card of an edited session', async () => {
  await act(() =>
    updateSession(database, sessions[1], {...sessions[1], stars: 1}),
  );
  await screen.findByLabelText('1 star');

  expect(getRenderedSessionIds()).toEqual(new Set([sessions[1].id]));
});

it('renders only the card of a new session', async () => {
  const {id} = await act(() =>
    logSession(database, {startAt: '2026-03-04T15:00:00Z', stars: 1}),
  );
  await screen.findByLabelText('1 star');

  expect(getRenderedSessionIds()).toEqual(new Set([id]));
});

it("shows a session's spot, wave height, date and stars on its card", async () => {
  await act(() =>
    logSession(database, {
      startAt: '2026-03-04T15:00:00Z',
      stars: 2,
      waveHeightFt: 3.5,
    }),
  );

  const card = await screen.findByRole('button', {name: /Mar 4/});
  expect(card).toHaveTextContent(/Steamer Lane.*3\.5.*ft.*Mar 4.*7:00/);
  expect(within(card).getByLabelText(/^2 stars/)).toBeOnTheScreen();
});
