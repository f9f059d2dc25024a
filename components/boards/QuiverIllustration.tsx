import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {BoardType} from '../../models/board';
import {seaPalettes} from '../../stylesheets/seaPalettes';
import {SeaIllustration} from '../generic/SeaIllustration';
import {BoardSilhouette, getDrawnLengthIn} from './BoardSilhouette';

const TYPES: BoardType[] = ['fish', 'longboard', 'shortboard'];

/** Three boards standing in front of the sea. It fills a square parent. */
export function QuiverIllustration(): ReactElement {
  return (
    <>
      <SeaIllustration palette={seaPalettes.midday} aspectRatio={1} />
      <View style={styles.rack}>
        {TYPES.map(type => (
          <View key={type} style={styles.slot}>
            <BoardSilhouette
              type={type}
              scaleLengthIn={getDrawnLengthIn({type: 'longboard'})}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rack: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    transform: [{translateY: 14}, {rotate: '-90deg'}],
  },
  slot: {height: '23%'},
});
