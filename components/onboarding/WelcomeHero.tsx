import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {seaPalettes} from '../../stylesheets/seaPalettes';
import {useTheme} from '../../stylesheets/ThemeContext';
import {overlayColors} from '../../stylesheets/themes';
import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {LogoIcon} from '../generic/icons';
import {SeaIllustration} from '../generic/SeaIllustration';

const MIN_SCENE_HEIGHT = 250;
const MIN_SKY_HEIGHT = 158;

/** The logo over the sea. It takes the height that the form leaves. */
export function WelcomeHero(): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState<{width: number; height: number} | null>(
    null,
  );
  const palette = theme.isDark ? seaPalettes.sunset : seaPalettes.morning;
  const color = palette.isSkyDark ? overlayColors.text : overlayColors.ink;
  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[
        styles.hero,
        {
          minHeight: insets.top + MIN_SCENE_HEIGHT,
          paddingTop: insets.top + spacing.sm,
          backgroundColor: palette.sky[0],
        },
      ]}>
      {size && (
        <View style={StyleSheet.absoluteFill}>
          <SeaIllustration
            palette={palette}
            aspectRatio={size.width / size.height}
            horizon={Math.max(0.5, (insets.top + MIN_SKY_HEIGHT) / size.height)}
          />
        </View>
      )}
      <View style={styles.logo}>
        <LogoIcon size={40} color={color} />
        <AppText
          role="heading"
          variant="title"
          allowFontScaling={false}
          style={[styles.name, {color}]}>
          {t('common.appName')}
        </AppText>
      </View>
      <AppText
        variant="bodyMedium"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={{color}}>
        {t('common.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, alignItems: 'center'},
  logo: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {fontSize: 42, lineHeight: 50},
});
