import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {BoardType} from '../../models/board';
import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {radius} from '../../stylesheets/tokens';
import {BoardSilhouette} from './BoardSilhouette';

export function BoardThumbnail({type}: {type: BoardType}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <View style={styles.diagonal}>
        <BoardSilhouette type={type} />
      </View>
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
