import {useId, useState, type ReactElement} from 'react';

import {getDeviceTimeZone} from '../../models/sessionDraft';
import {
  createSessionDraft,
  getStoredSessionDraft,
} from '../../services/database/sessionDrafts';
import {Screen} from '../generic/Screen';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import type {ScreenProps} from '../routes';
import {SessionForm} from './form/SessionForm';
import {SessionGone} from './SessionGone';

export function LogSessionScreen({
  route,
}: ScreenProps<'LogSession'>): ReactElement {
  const {sessionId, date, pickedSpotId} = route.params ?? {};
  const target = {sessionId, date};
  const screenId = useId();
  const [restartCount, setRestartCount] = useState(0);
  const initialState = useDatabaseQuery({
    key: ['sessionDraft', screenId, restartCount],
    // Read once: from then on the form holds the state.
    entities: [],
    read: async database => {
      const storedDraft = await getStoredSessionDraft(database, target);
      return {
        draft:
          storedDraft ??
          (await createSessionDraft(database, target, getDeviceTimeZone())),
        isRestored: storedDraft !== null,
      };
    },
  });

  if (initialState === undefined) {
    return <Screen>{null}</Screen>;
  }
  if (initialState.draft === null) {
    return <SessionGone />;
  }
  return (
    <SessionForm
      key={initialState.draft.openedAt}
      target={target}
      draft={initialState.draft}
      isRestored={initialState.isRestored}
      pickedSpotId={pickedSpotId}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}
