import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportBatch} from '../../services/database/imports';
import {seaPalettes} from '../../stylesheets/seaPalettes';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import type {ScreenProps} from '../routes';
import {useUndoImport} from './useUndoImport';

export function DoneStep({batch}: {batch: ImportBatch}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const {isUndoing, requestUndo} = useUndoImport(navigation.goBack);
  return (
    <EmptyState
      palette={seaPalettes.morning}
      title={t('importPreview.doneTitle', {count: batch.sessionCount})}
      message={t('importPreview.doneMessage')}>
      <Button
        icon={BookOpen}
        label={t('importPreview.openJournal')}
        isDisabled={isUndoing}
        onPress={() => navigation.popTo('Tabs', {screen: 'Journal'})}
      />
      <Button
        variant="secondary"
        icon={Undo2}
        label={t('transfer.undoImport')}
        isBusy={isUndoing}
        onPress={() => requestUndo(batch)}
      />
    </EmptyState>
  );
}
