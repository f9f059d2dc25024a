import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import about from '../../assets/about.json';
import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {BottomSheet} from '../generic/BottomSheet';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {SectionLabel} from '../generic/SectionLabel';
import {StackHeader} from '../generic/StackHeader';

type License = (typeof about.libraries)[number];

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation();
  const [shownLicense, setShownLicense] = useState<License>(about.fonts[0]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showLicense(license: License): void {
    setShownLicense(license);
    setIsSheetOpen(true);
  }

  return (
    <Screen hasGradient>
      <StackHeader title={t('about.licenses')} />
      <ScrollContent>
        {(['fonts', 'libraries'] as const).map(section => (
          <Fragment key={section}>
            <SectionLabel text={t(`about.${section}`)} style={styles.section} />
            <RowGroup>
              {about[section].map(license => (
                <ListRow
                  key={license.name}
                  title={license.name}
                  value={license.spdxId}
                  onPress={() => showLicense(license)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollContent>
      <BottomSheet
        title={shownLicense.name}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <AppText variant="secondary" color="textMuted" selectable>
          {shownLicense.text ??
            t('about.licensedUnder', {license: shownLicense.spdxId})}
        </AppText>
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({section: {marginTop: spacing.sm}});
