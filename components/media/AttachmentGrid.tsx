import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {Attachment} from '../../models/mediaDraft';
import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {radius, sizes, spacing} from '../../stylesheets/tokens';
import {Tappable} from '../generic/Tappable';
import {MediaBadge} from './MediaBadge';
import {MediaPicture} from './MediaPicture';

// The remove button reaches into the gap, which keeps it off the picture's center at 320 pt.
const CELL_GAP = 10;

interface AttachmentGridProps {
  items: Attachment[];
  /** The number of placeholders for items that are being imported. */
  importCount: number;
  onOpen: (item: Attachment) => void;
  onRemove: (item: Attachment) => void;
}

export function AttachmentGrid({
  items,
  importCount,
  onOpen,
  onRemove,
}: AttachmentGridProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {items.map((item, index) => {
        const label = t(`media.${item.kind}Position`, {
          position: index + 1,
          total: items.length,
        });
        return (
          <View key={item.id} style={styles.cell}>
            <Tappable aria-label={label} onPress={() => onOpen(item)}>
              <MediaPicture item={item} style={styles.picture} />
              {item.kind === 'photo' && (
                <MediaBadge
                  icon={Pencil}
                  text={
                    item.editedFromId === null ? undefined : t('media.edited')
                  }
                  style={styles.editBadge}
                />
              )}
            </Tappable>
            <Tappable
              aria-label={t('media.removeItem', {item: label})}
              onPress={() => onRemove(item)}
              style={styles.removeButton}>
              <View style={styles.removeMark}>
                <X size={sizes.smallIcon} color={theme.surface} />
              </View>
            </Tappable>
          </View>
        );
      })}
      {Array.from({length: importCount}, (_, index) => (
        <View key={index} aria-hidden style={styles.cell}>
          <View style={[styles.picture, styles.placeholder]}>
            <ActivityIndicator color={theme.textMuted} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginTop: -spacing.xs,
      marginRight: -CELL_GAP,
      paddingBottom: spacing.lg,
    },
    cell: {
      width: '33.33%',
      maxWidth: 122,
      paddingTop: CELL_GAP,
      paddingRight: CELL_GAP,
    },
    picture: {aspectRatio: 1, borderRadius: radius.thumbnail},
    placeholder: {
      justifyContent: 'center',
      backgroundColor: theme.surfaceMuted,
    },
    editBadge: {position: 'absolute', left: 6, bottom: 6, maxWidth: '90%'},
    removeButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'flex-end',
      padding: spacing.xs,
    },
    removeMark: {
      padding: 3,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: theme.surface,
      backgroundColor: theme.text,
    },
  }),
);
