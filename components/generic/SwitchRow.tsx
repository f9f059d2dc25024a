import type {ReactElement} from 'react';
import {Switch} from 'react-native';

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
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{false: theme.border, true: theme.accent}}
          thumbColor={value ? theme.onAccent : theme.textMuted}
          ios_backgroundColor={theme.border}
        />
      }
    />
  );
}
