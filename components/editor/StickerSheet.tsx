import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../stylesheets/tokens';
import {BottomSheet} from '../generic/BottomSheet';
import {Tappable} from '../generic/Tappable';
import {STICKER_IDS, STICKERS, type StickerId} from './stickers';

interface StickerSheetProps {
  isOpen: boolean;
  onPick: (stickerId: StickerId) => void;
  onClose: () => void;
}

export function StickerSheet({
  isOpen,
  onPick,
  onClose,
}: StickerSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheet
      title={t('editor.stickersTitle')}
      isOpen={isOpen}
      onClose={onClose}>
      <View style={styles.grid}>
        {STICKER_IDS.map(stickerId => {
          const Sticker = STICKERS[stickerId];
          return (
            <Tappable
              key={stickerId}
              aria-label={t(`stickers.${stickerId}`)}
              onPress={() => onPick(stickerId)}
              style={styles.cell}>
              <Sticker width="100%" height="100%" />
            </Tappable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: '25%', aspectRatio: 1, padding: spacing.xs},
});
