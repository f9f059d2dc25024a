import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';

import about from '../../assets/about.json';
import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {LogoIcon} from '../generic/icons';
import {IconText} from '../generic/IconText';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {SectionLabel} from '../generic/SectionLabel';
import {StackHeader} from '../generic/StackHeader';
import {showToast} from '../generic/ToastHost';
import type {ScreenProps} from '../routes';
import {CC_BY_URL, DATA_CREDITS} from './dataCredits';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  url: string;
}

function LinkRow({url, ...rowProps}: LinkRowProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <ListRow
      {...rowProps}
      hasChevron={false}
      trailing={<ExternalLink size={sizes.smallIcon} color={theme.textMuted} />}
      onPress={() =>
        Linking.openURL(url).catch(() =>
          showToast(t('about.linkFailed', {url}), 'error'),
        )
      }
    />
  );
}

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <Screen hasGradient>
      <StackHeader title={t('about.title')} />
      <ScrollContent>
        <View style={styles.brand}>
          <LogoIcon size={64} color={theme.accent} />
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText isCentered>{t('common.tagline')}</AppText>
          <AppText variant="secondary" color="textMuted">
            {t('about.version', {version: about.version})}
          </AppText>
        </View>
        <SectionLabel text={t('about.privacy')} style={styles.section} />
        <RowGroup>
          <ListRow
            icon={Lock}
            title={t('about.privateTitle')}
            subtitle={t('about.privateMessage')}
          />
          <ListRow
            icon={EyeOff}
            title={t('about.trackersTitle')}
            subtitle={t('about.trackersMessage')}
          />
          <ListRow
            icon={MapPin}
            title={t('about.locationTitle')}
            subtitle={t('about.locationMessage')}
          />
        </RowGroup>
        <SectionLabel text={t('about.data')} style={styles.section} />
        <RowGroup>
          {DATA_CREDITS.map(({subject, citation, url}) => (
            <LinkRow
              key={subject}
              title={t(`about.credits.${subject}`)}
              subtitle={citation}
              url={url}
            />
          ))}
          <LinkRow title={t('about.ccByLicense')} url={CC_BY_URL} />
        </RowGroup>
        <IconText icon={TriangleAlert} text={t('about.disclaimer')} />
        <RowGroup>
          <ListRow
            icon={ScrollText}
            title={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
  section: {marginTop: spacing.sm},
});
