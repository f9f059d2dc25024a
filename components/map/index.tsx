import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {listMapSpots} from '../../services/database/mapSpots';
import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {SpotMap} from './SpotMap';

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const spots = useDatabaseQuery({
    key: ['mapSpots'],
    entities: ['session', 'spot'],
    read: listMapSpots,
  });
  return (
    <View style={styles.screen}>{spots && <SpotMap spots={spots} />}</View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({screen: {flex: 1, backgroundColor: theme.background}}),
);
