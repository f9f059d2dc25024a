import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {BoardWithCount} from '../../services/database/boards';
import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {IconButton} from '../generic/IconButton';
import {Tappable} from '../generic/Tappable';
import {BoardSilhouette} from './BoardSilhouette';
import {describeBoard} from './describeBoard';

interface BoardCardProps {
  board: BoardWithCount;
  scaleLengthIn: number;
}

/** Opens the board's sessions, or its editor while it has none. */
export function BoardCard({
  board,
  scaleLengthIn,
}: BoardCardProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const hasSessions = board.sessionCount > 0;

  function openEditor(): void {
    navigation.navigate('BoardEditor', {boardId: board.id});
  }

  function openSessions(): void {
    navigation.navigate('SessionList', {
      title: board.name,
      filter: {boardId: board.id},
    });
  }

  return (
    <Card style={styles.card}>
      <Tappable
        onPress={hasSessions ? openSessions : openEditor}
        style={styles.content}>
        <AppText variant="heading" style={styles.name}>
          {board.name}
        </AppText>
        <View style={[styles.artwork, board.retired && styles.retired]}>
          <BoardSilhouette
            type={board.type}
            lengthIn={board.lengthIn}
            scaleLengthIn={scaleLengthIn}
          />
        </View>
        <View style={styles.footer}>
          <AppText variant="secondary" color="textMuted">
            {describeBoard(t, board)}
          </AppText>
          {hasSessions ? (
            <View style={styles.count}>
              <AppText variant="secondaryBold">
                {t('common.sessions', {count: board.sessionCount})}
              </AppText>
              <ChevronRight size={sizes.smallIcon} color={theme.textMuted} />
            </View>
          ) : (
            <AppText variant="secondary" color="textMuted">
              {t('boards.notRidden')}
            </AppText>
          )}
        </View>
      </Tappable>
      <View style={styles.editButton}>
        <IconButton
          icon={Pencil}
          variant="plain"
          label={t('boards.editNamed', {name: board.name})}
          onPress={openEditor}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  content: {padding: spacing.lg, gap: spacing.sm},
  name: {marginRight: sizes.touchTarget},
  artwork: {height: 68},
  retired: {opacity: 0.45},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  count: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  editButton: {position: 'absolute', top: spacing.sm, right: spacing.xs},
});
