import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {Attachment} from '../../models/mediaDraft';
import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {overlayColors} from '../../stylesheets/themes';
import {radius, sizes, spacing} from '../../stylesheets/tokens';
import {Tappable} from '../generic/Tappable';
import {MediaBadge} from './MediaBadge';
import {MediaPicture} from './MediaPicture';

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
                <X size={sizes.smallIcon} color={overlayColors.text} />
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
      marginHorizontal: -spacing.xs,
      paddingBottom: spacing.md,
    },
    cell: {width: '33.33%', maxWidth: 122, padding: spacing.xs},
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
      alignItems: 'center',
      justifyContent: 'center',
    },
    removeMark: {
      padding: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: overlayColors.badge,
    },
  }),
);
