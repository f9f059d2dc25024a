import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ThemeContext} from '../../../stylesheets/ThemeContext';
import {themes} from '../../../stylesheets/themes';
import type {ScreenProps} from '../../routes';
import {useGalleryItems} from '../useGalleryItems';
import {Viewer} from './Viewer';

/** The full-screen viewer, black in every theme. It closes when its last item is deleted. */
export function MediaViewerScreen({
  route,
  navigation,
}: ScreenProps<'MediaViewer'>): ReactElement {
  const isFocused = useIsFocused();
  const {items, loadNextPage} = useGalleryItems(route.params.sessionId);
  const isEmpty = items?.length === 0;

  useEffect(() => {
    if (isEmpty && isFocused) {
      navigation.goBack();
    }
  }, [isEmpty, isFocused, navigation]);

  return (
    <ThemeContext value={themes.oled}>
      <View
        onAccessibilityEscape={() => navigation.goBack()}
        style={styles.screen}>
        {items && !isEmpty && (
          <Viewer items={items} onEndReached={loadNextPage} {...route.params} />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: themes.oled.background},
});
