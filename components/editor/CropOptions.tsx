import Scan from 'lucide-react-native/icons/scan';
import Undo from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../generic/Chip';

const ASPECT_RATIOS = [
  {width: 1, height: 1},
  {width: 4, height: 5},
  {width: 9, height: 16},
];

interface CropOptionsProps {
  isCropped: boolean;
  /** A null `aspectRatio` is a free crop. */
  onSelect: (aspectRatio: number | null) => void;
  onReset: () => void;
}

export function CropOptions({
  isCropped,
  onSelect,
  onReset,
}: CropOptionsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Chip
        icon={Scan}
        label={t('editor.cropFree')}
        onPress={() => onSelect(null)}
      />
      {ASPECT_RATIOS.map(({width, height}) => (
        <Chip
          key={width}
          label={t('editor.cropRatio', {width, height})}
          onPress={() => onSelect(width / height)}
        />
      ))}
      {isCropped && (
        <Chip icon={Undo} label={t('editor.cropReset')} onPress={onReset} />
      )}
    </>
  );
}
