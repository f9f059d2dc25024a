import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {THEME_IDS, type ThemeId} from '../../models/preferences';
import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {overlayColors, themes} from '../../stylesheets/themes';
import {fonts, radius, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {SectionLabel} from '../generic/SectionLabel';
import {Tappable} from '../generic/Tappable';
import {useIsNarrow} from '../generic/useIsNarrow';

interface ThemePickerProps {
  value: ThemeId;
  onChange: (themeId: ThemeId) => void;
}

export function ThemePicker({value, onChange}: ThemePickerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const {GradientView} = useDeviceServices();
  return (
    <Card style={styles.card}>
      <SectionLabel text={t('settings.theme')} />
      <View
        role="radiogroup"
        aria-label={t('settings.theme')}
        style={styles.options}>
        {THEME_IDS.map(themeId => {
          const isSelected = themeId === value;
          return (
            <Tappable
              key={themeId}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(themeId)}
              style={styles.option}>
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View style={styles.swatch}>
                  <GradientView
                    colors={themes[themeId].headerGradient}
                    style={StyleSheet.absoluteFill}
                  />
                  <View
                    style={[
                      styles.accent,
                      {backgroundColor: themes[themeId].accent},
                    ]}
                  />
                </View>
              </View>
              <AppText
                variant={isNarrow ? 'caption' : 'secondary'}
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                isCentered
                style={isSelected && styles.selectedName}>
                {t(`settings.themes.${themeId}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    card: {gap: spacing.sm},
    options: {
      flexDirection: 'row',
      marginHorizontal: -spacing.sm,
    },
    option: {flex: 1, gap: 2},
    ring: {
      marginHorizontal: 2,
      padding: 2,
      borderRadius: radius.input + 4,
      borderWidth: 2,
      borderColor: overlayColors.transparent,
    },
    selectedRing: {borderColor: theme.accent},
    selectedName: {fontFamily: fonts.bold},
    swatch: {
      height: 72,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingBottom: spacing.sm,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: theme.border,
      overflow: 'hidden',
    },
    accent: {width: '56%', height: 10, borderRadius: radius.pill},
  }),
);
