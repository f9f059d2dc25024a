import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {StackHeader} from '../generic/StackHeader';
import type {ScreenProps} from '../routes';
import {ExportSection} from './ExportSection';
import {ImportHistory} from './ImportHistory';
import {LogbookIllustration} from './LogbookIllustration';

export function TransferScreen({
  navigation,
}: ScreenProps<'Transfer'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen hasGradient>
      <StackHeader title={t('transfer.title')} />
      <ScrollContent>
        <Card style={styles.card}>
          <LogbookIllustration />
          <View style={styles.body}>
            <AppText role="heading" variant="heading">
              {t('transfer.importTitle')}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {t('transfer.importMessage')}
            </AppText>
            <Button
              label={t('transfer.importAction')}
              onPress={() => navigation.navigate('Import')}
              style={styles.button}
            />
          </View>
        </Card>
        <ExportSection />
        <ImportHistory />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  body: {gap: spacing.xs, padding: spacing.lg},
  button: {marginTop: spacing.md},
});
