import Crop from 'lucide-react-native/icons/crop';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Sticker from 'lucide-react-native/icons/sticker';
import Type from 'lucide-react-native/icons/type';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Tappable} from '../generic/Tappable';

const TOOLS = [
  {name: 'crop', icon: Crop},
  {name: 'rotate', icon: RotateCwSquare},
  {name: 'sticker', icon: Sticker},
  {name: 'text', icon: Type},
] as const;

export type ToolName = (typeof TOOLS)[number]['name'];

interface ToolBarProps {
  activeTool: ToolName | null;
  isDisabled: boolean;
  onPress: (name: ToolName) => void;
}

export function ToolBar({
  activeTool,
  isDisabled,
  onPress,
}: ToolBarProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <View style={styles.row}>
      {TOOLS.map(({name, icon: Icon}) => {
        const isActive = name === activeTool;
        const color = isActive ? 'text' : 'textMuted';
        return (
          <Tappable
            key={name}
            aria-selected={isActive}
            disabled={isDisabled}
            onPress={() => onPress(name)}
            style={styles.tool}>
            <Icon size={26} color={theme[color]} />
            <AppText
              variant={isActive ? 'secondaryBold' : 'secondaryMedium'}
              color={color}
              maxFontSizeMultiplier={1.3}
              isCentered>
              {t(`editor.tools.${name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  tool: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
  },
});
