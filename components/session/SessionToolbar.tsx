import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {spacing} from '../../stylesheets/tokens';
import {IconButton} from '../generic/IconButton';

interface SessionToolbarProps {
  sessionId: string;
  /** Whether the picture is behind the toolbar. Otherwise it has a background of its own. */
  isOverPicture: boolean;
  onDelete: () => void;
}

export function SessionToolbar({
  sessionId,
  isOverPicture,
  onDelete,
}: SessionToolbarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const variant = isOverPicture ? 'overlay' : 'surface';
  return (
    <View
      style={[
        styles.toolbar,
        !isOverPicture && styles.opaque,
        {paddingTop: insets.top + spacing.sm},
      ]}>
      <IconButton
        variant={variant}
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.actions}>
        <IconButton
          variant={variant}
          icon={Share}
          label={t('session.share')}
          onPress={() => navigation.navigate('ShareCard', {sessionId})}
        />
        <IconButton
          variant={variant}
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.navigate('LogSession', {sessionId})}
        />
        <IconButton
          variant={variant}
          icon={Trash}
          label={t('common.delete')}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    toolbar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.sm,
      pointerEvents: 'box-none',
    },
    opaque: {
      borderBottomWidth: 1,
      borderBottomColor: theme.border,
      backgroundColor: theme.background,
      pointerEvents: 'auto',
    },
    actions: {flexDirection: 'row', gap: spacing.sm},
  }),
);
