import type {ReactElement} from 'react';
import {StyleSheet, Switch} from 'react-native';

import {useTheme} from '../../stylesheets/ThemeContext';
import type {IconComponent} from './icons';
import {ListRow} from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const theme = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native switch does not read aria-label.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{false: theme.border, true: theme.accent}}
          thumbColor={value ? theme.onAccent : theme.textMuted}
          ios_backgroundColor={theme.border}
          style={styles.control}
        />
      }
    />
  );
}

// On iOS, the switch's own style aligns it to the top of the row.
const styles = StyleSheet.create({control: {alignSelf: 'center'}});
