import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import type {Coordinates} from '../../models/geo';
import {parseDecimal} from '../../models/units';
import {LIMITS, spotValuesSchema} from '../../models/validation';
import {AppText} from '../generic/AppText';
import {BottomSheet} from '../generic/BottomSheet';
import {Button} from '../generic/Button';
import {FormTextField} from '../generic/FormTextField';

const decimalSchema = z.string().transform(parseDecimal);
const coordinatesFormSchema = z.object({
  lat: decimalSchema.pipe(spotValuesSchema.shape.lat),
  lon: decimalSchema.pipe(spotValuesSchema.shape.lon),
});

interface CoordinatesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (coordinates: Coordinates) => void;
}

/** Places a pin without a gesture, which a screen reader cannot make on the map. */
export function CoordinatesSheet({
  isOpen,
  onClose,
  onSubmit,
}: CoordinatesSheetProps): ReactElement {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(coordinatesFormSchema),
    defaultValues: {lat: '', lon: ''},
  });
  const submitForm = handleSubmit(coordinates => {
    onSubmit(coordinates);
    onClose();
  });
  return (
    <BottomSheet
      title={t('customSpots.enterCoordinates')}
      isOpen={isOpen}
      onClose={onClose}>
      <AppText color="textMuted">{t('customSpots.coordinatesHint')}</AppText>
      {(['lat', 'lon'] as const).map(name => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`customSpots.${name}`)}
          unit="°"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          describeError={() => t('customSpots.outOfRange', LIMITS[name])}
        />
      ))}
      <Button label={t('customSpots.placePin')} onPress={submitForm} />
    </BottomSheet>
  );
}
