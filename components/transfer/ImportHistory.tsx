import FileCheck from 'lucide-react-native/icons/file-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {listImports} from '../../services/database/imports';
import {joinDetails} from '../generic/formatter';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {TextButton} from '../generic/TextButton';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useFormatter} from '../generic/useFormatter';
import {Section} from './Section';
import {useUndoImport} from './useUndoImport';

export function ImportHistory(): ReactElement | null {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const {isUndoing, requestUndo} = useUndoImport();
  const batches = useDatabaseQuery({
    key: ['imports'],
    entities: ['import', 'session'],
    read: listImports,
  });
  if (!batches?.length) {
    return null;
  }
  return (
    <Section title={t('transfer.importsSection')}>
      <RowGroup>
        {batches.map(batch => (
          <ListRow
            key={batch.id}
            icon={FileCheck}
            title={batch.fileName}
            subtitle={joinDetails([
              formatDay({
                startAt: batch.createdAt,
                utcOffsetMin: -new Date(batch.createdAt).getTimezoneOffset(),
              }),
              t('common.sessions', {count: batch.sessionCount}),
            ])}
            trailing={
              <TextButton
                label={t('transfer.undo')}
                isDisabled={isUndoing}
                onPress={() => requestUndo(batch)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
