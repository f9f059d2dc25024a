import GitCompare from 'lucide-react-native/icons/git-compare';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getConflictingNotes} from '../../models/notes';
import type {SurfSession} from '../../models/session';
import {countCharacters} from '../../models/text';
import {LIMITS} from '../../models/validation';
import {chooseNotes} from '../../services/database/sessions';
import {useAccount} from '../generic/AccountContext';
import {Notice} from '../generic/Notice';
import {TextButton} from '../generic/TextButton';
import {useSaveAction} from '../generic/useSaveAction';

/** Offers the notes that other devices wrote at the same time as the shown ones. */
export function NoteConflicts({session}: {session: SurfSession}): ReactElement {
  const {t} = useTranslation();
  const {database} = useAccount();
  const {runSave} = useSaveAction();

  function resolveConflict(otherText: string, chosenText: string): void {
    // A third device's version stays on offer until it has been decided too.
    const noteVersions = session.noteVersions.filter(
      ({text}) => text === otherText || text === session.notes,
    );
    runSave(() =>
      chooseNotes(database, {...session, noteVersions}, chosenText),
    );
  }

  return (
    <>
      {getConflictingNotes(session).map(otherText => {
        const joinedText = `${session.notes}\n\n${otherText}`.trim();
        return (
          <Notice
            key={otherText}
            icon={GitCompare}
            title={t('session.otherNotesTitle')}
            message={otherText}>
            {countCharacters(joinedText) <= LIMITS.notes.max && (
              <TextButton
                label={t('session.keepBothNotes')}
                onPress={() => resolveConflict(otherText, joinedText)}
              />
            )}
            <TextButton
              label={t('session.useOtherNotes')}
              color="text"
              onPress={() => resolveConflict(otherText, otherText)}
            />
            <TextButton
              label={t('session.keepCurrentNotes')}
              color="danger"
              onPress={() => resolveConflict(otherText, session.notes)}
            />
          </Notice>
        );
      })}
    </>
  );
}
