import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';

import {ThemeContext} from '../../stylesheets/ThemeContext';
import {themes} from '../../stylesheets/themes';
import type {ScreenProps} from '../routes';
import {PhotoEditor} from './PhotoEditor';

/** The editor is black in every theme. */
export function PhotoEditorScreen({
  route,
}: ScreenProps<'PhotoEditor'>): ReactElement {
  return (
    <ThemeContext value={themes.oled}>
      <StatusBar barStyle="light-content" />
      <PhotoEditor {...route.params} />
    </ThemeContext>
  );
}
