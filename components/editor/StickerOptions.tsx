import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../generic/IconButton';
import type {AdjustmentName} from './overlayCommands';

const BUTTONS = [
  {name: 'shrink', icon: Minus},
  {name: 'enlarge', icon: Plus},
  {name: 'turnLeft', icon: RotateCcw},
  {name: 'turnRight', icon: RotateCw},
] as const;

export function StickerOptions({
  onAdjust,
}: {
  onAdjust: (name: AdjustmentName) => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {BUTTONS.map(({name, icon}) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`editor.adjustments.${name}`)}
          onPress={() => onAdjust(name)}
        />
      ))}
    </>
  );
}
