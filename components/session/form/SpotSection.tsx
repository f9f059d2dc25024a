import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Spot} from '../../../models/spot';
import {useTheme} from '../../../stylesheets/ThemeContext';
import {spacing} from '../../../stylesheets/tokens';
import {AppText} from '../../generic/AppText';
import {Card} from '../../generic/Card';
import {Chip} from '../../generic/Chip';
import {ChipScroller} from '../../generic/ChipScroller';
import {joinDetails} from '../../generic/formatter';
import {InlineError} from '../../generic/InlineError';
import {Tappable} from '../../generic/Tappable';

interface SpotSectionProps {
  spot: Spot | null;
  isAtSpot: boolean;
  suggestedSpots: readonly Spot[];
  hasError: boolean;
  onChange: (spot: Spot) => void;
}

export function SpotSection({
  spot,
  isAtSpot,
  suggestedSpots,
  hasError,
  onChange,
}: SpotSectionProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const subtitle = spot
    ? joinDetails([
        isAtSpot && t('session.youAreHere'),
        spot.region ?? t('spotPicker.yourSpot'),
      ])
    : t('session.chooseSpotHint');
  return (
    <Card style={styles.card}>
      <Tappable
        testID="spot-field"
        accessibilityHint={t('session.chooseSpot')}
        onPress={() =>
          navigation.navigate('SpotPicker', {returnTo: 'LogSession'})
        }
        style={styles.row}>
        <MapPin size={22} color={theme.accent} />
        <View style={styles.text}>
          <AppText variant="heading">
            {spot?.name ?? t('session.chooseSpot')}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        </View>
        <ChevronRight size={18} color={theme.textMuted} />
      </Tappable>
      {suggestedSpots.length > 0 && (
        <ChipScroller>
          {suggestedSpots.map(suggestedSpot => (
            <Chip
              key={suggestedSpot.id}
              label={suggestedSpot.name}
              onPress={() => onChange(suggestedSpot)}
            />
          ))}
        </ChipScroller>
      )}
      <InlineError message={hasError ? t('session.errors.spot') : null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, paddingTop: spacing.md, paddingBottom: 10},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
