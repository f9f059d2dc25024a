import {useNavigation} from '@react-navigation/native';
import Crop from 'lucide-react-native/icons/crop';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getOriginalId} from '../../../models/mediaDraft';
import type {GalleryItem} from '../../../services/database/gallery';
import {
  deleteMediaWithEdits,
  restoreOriginal,
} from '../../../services/database/media';
import {useTheme} from '../../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../../stylesheets/tokens';
import {useAccount} from '../../generic/AccountContext';
import {AppText} from '../../generic/AppText';
import {useConfirmation} from '../../generic/ConfirmationProvider';
import type {IconComponent} from '../../generic/icons';
import {Tappable} from '../../generic/Tappable';
import {showToast} from '../../generic/ToastHost';
import {useSaveAction} from '../../generic/useSaveAction';

interface ActionButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function ActionButton({
  icon: Icon,
  label,
  onPress,
}: ActionButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <Tappable onPress={onPress} style={styles.button}>
      <Icon size={22} color={theme.text} />
      <AppText variant="caption" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Tappable>
  );
}

interface ViewerActionsProps {
  item: GalleryItem;
  isOriginalShown: boolean;
  onShowOriginal: (isOriginalShown: boolean) => void;
}

export function ViewerActions({
  item: {media, original},
  isOriginalShown,
  onShowOriginal,
}: ViewerActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {database} = useAccount();
  const requestConfirmation = useConfirmation();
  const {runSave} = useSaveAction();
  const isEdited = media.editedFromId !== null;

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('viewer.restoreTitle'),
      message: t('viewer.restoreMessage'),
      confirmLabel: t('media.restoreOriginal'),
    });
    if (isConfirmed) {
      await restoreOriginal(database, getOriginalId(media));
      showToast(t('viewer.restored'));
    }
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title:
        media.kind === 'photo'
          ? t('viewer.deletePhotoTitle')
          : t('viewer.deleteVideoTitle'),
      message: isEdited
        ? t('viewer.deleteEditedMessage')
        : t('viewer.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMediaWithEdits(database, [getOriginalId(media)]);
      showToast(t('viewer.deleted'));
    }
  }

  if (isOriginalShown) {
    return (
      <View style={styles.actions}>
        <ActionButton
          icon={Eye}
          label={t('viewer.showEdit')}
          onPress={() => onShowOriginal(false)}
        />
        <ActionButton
          icon={Undo2}
          label={t('media.restoreOriginal')}
          onPress={() => runSave(confirmRestore)}
        />
      </View>
    );
  }
  return (
    <View style={styles.actions}>
      {original && isEdited && (
        <ActionButton
          icon={Eye}
          label={t('viewer.showOriginal')}
          onPress={() => onShowOriginal(true)}
        />
      )}
      {original?.kind === 'photo' && (
        <ActionButton
          icon={Crop}
          label={t('common.edit')}
          onPress={() =>
            navigation.navigate('PhotoEditor', {
              original,
              photoEdit: media.photoEdit,
              target: 'journal',
            })
          }
        />
      )}
      <ActionButton
        icon={Trash}
        label={t('common.delete')}
        onPress={() => runSave(confirmDelete)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
  button: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
});
