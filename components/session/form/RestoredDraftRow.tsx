import History from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../stylesheets/tokens';
import {IconText} from '../../generic/IconText';
import {TextButton} from '../../generic/TextButton';

export function RestoredDraftRow({
  onRestart,
}: {
  onRestart: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <IconText icon={History} text={t('session.draftRestored')} />
      <TextButton label={t('session.startOver')} onPress={onRestart} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginVertical: -spacing.sm,
  },
});
