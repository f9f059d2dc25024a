import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {countCharacters} from '../../models/text';
import {overlayColors} from '../../stylesheets/themes';
import {STAR_VALUES, StarIcon} from '../generic/StarRating';
import {CARD_WIDTH_UNITS, type CardLayout} from './cardLayouts';
import {CardText} from './CardText';
import {CardTideCurve} from './CardTideCurve';
import type {CardContent} from './useCardContent';

/** A longer name gets a smaller size, so that it covers less of the picture. */
function getTitleSize(title: string): number {
  const length = countCharacters(title);
  if (length <= 14) {
    return 39;
  }
  return length <= 32 ? 30 : 24;
}

interface CardDetailsProps {
  content: CardContent;
  layout: CardLayout;
  /** Points per layout unit. */
  unit: number;
}

export function CardDetails({
  content: {title, date, stars, figures, footnote, tide},
  layout,
  unit,
}: CardDetailsProps): ReactElement {
  const textUnit = unit * layout.textScale;
  return (
    <View style={{gap: 11 * textUnit}}>
      <View style={{gap: 3 * textUnit}}>
        <View style={[styles.row, {gap: 2 * textUnit}]}>
          {STAR_VALUES.map(value => (
            <StarIcon
              key={value}
              isFilled={value <= stars}
              size={19 * textUnit}
              color={overlayColors.star}
            />
          ))}
        </View>
        <CardText font="display" size={getTitleSize(title) * textUnit}>
          {title}
        </CardText>
        <CardText font="medium" size={14.5 * textUnit}>
          {date}
        </CardText>
      </View>
      <CardTideCurve
        source={tide}
        width={CARD_WIDTH_UNITS - 2 * layout.margin}
        height={layout.curveHeight}
        unit={unit}
      />
      {figures.length > 0 && (
        <View
          style={[
            styles.figures,
            figures.length > 2 ? styles.spread : {columnGap: 36 * unit},
          ]}>
          {figures.map(({label, value, icon: Icon}) => (
            <View key={label}>
              <View style={[styles.row, {gap: 4 * textUnit}]}>
                <CardText font="display" size={20 * textUnit}>
                  {value}
                </CardText>
                {Icon && (
                  <Icon size={16 * textUnit} color={overlayColors.text} />
                )}
              </View>
              <CardText
                font="medium"
                size={13 * textUnit}
                color={overlayColors.textMuted}>
                {label}
              </CardText>
            </View>
          ))}
        </View>
      )}
      {footnote !== null && (
        <CardText
          font="regular"
          size={11 * textUnit}
          color={overlayColors.textMuted}>
          {footnote}
        </CardText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  figures: {flexDirection: 'row', flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
