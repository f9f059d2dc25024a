import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles} from '../../stylesheets/ThemeContext';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({divider: {height: 1, backgroundColor: theme.border}}),
);
