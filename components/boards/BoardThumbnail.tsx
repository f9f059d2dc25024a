import Ban from 'lucide-react-native/icons/ban';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {BoardType} from '../../models/board';
import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {radius, sizes} from '../../stylesheets/tokens';
import {BoardSilhouette} from './BoardSilhouette';

/** A null `type` stands for no board. */
export function BoardThumbnail({type}: {type: BoardType | null}): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {type === null ? (
        <Ban size={sizes.icon} color={theme.textMuted} />
      ) : (
        <View style={styles.diagonal}>
          <BoardSilhouette type={type} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    tile: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.thumbnail,
      backgroundColor: theme.surfaceMuted,
    },
    diagonal: {width: 52, height: 24, transform: [{rotate: '-45deg'}]},
  }),
);
