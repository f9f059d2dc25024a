import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../stylesheets/tokens';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {SectionLabel} from '../generic/SectionLabel';
import {StackHeader} from '../generic/StackHeader';
import type {ScreenProps} from '../routes';
import {BoardCard} from './BoardCard';
import {getDrawnLengthIn} from './BoardSilhouette';
import {QuiverIllustration} from './QuiverIllustration';
import {useBoards} from './useBoards';

export function BoardsScreen({
  navigation,
}: ScreenProps<'Boards'>): ReactElement {
  const {t} = useTranslation();
  const boards = useBoards();
  const addButton = (
    <Button
      label={t('boards.add')}
      icon={Plus}
      onPress={() => navigation.navigate('BoardEditor')}
    />
  );

  function renderCards(isRetired: boolean): ReactElement[] {
    const allBoards = boards ?? [];
    const scaleLengthIn = Math.max(...allBoards.map(getDrawnLengthIn));
    return allBoards
      .filter(board => board.retired === isRetired)
      .map(board => (
        <BoardCard key={board.id} board={board} scaleLengthIn={scaleLengthIn} />
      ));
  }

  return (
    <Screen hasGradient>
      <StackHeader title={t('boards.title')} />
      {boards?.length === 0 && (
        <EmptyState
          artwork={<QuiverIllustration />}
          title={t('boards.emptyTitle')}
          message={t('boards.emptyMessage')}>
          {addButton}
        </EmptyState>
      )}
      {boards !== undefined && boards.length > 0 && (
        <ScrollContent footer={addButton}>
          {renderCards(false)}
          {boards.some(board => board.retired) && (
            <SectionLabel
              text={t('boards.retiredSection')}
              style={styles.section}
            />
          )}
          {renderCards(true)}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({section: {marginTop: spacing.md}});
