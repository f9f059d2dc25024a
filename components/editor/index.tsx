import type {ReactElement} from 'react';

import {ThemeContext} from '../../stylesheets/ThemeContext';
import {themes} from '../../stylesheets/themes';
import {ConfirmationProvider} from '../generic/ConfirmationProvider';
import type {ScreenProps} from '../routes';
import {PhotoEditor} from './PhotoEditor';

/** The editor is black in every theme, and so is its confirmation. */
export function PhotoEditorScreen({
  route,
}: ScreenProps<'PhotoEditor'>): ReactElement {
  return (
    <ThemeContext value={themes.oled}>
      <ConfirmationProvider>
        <PhotoEditor {...route.params} />
      </ConfirmationProvider>
    </ThemeContext>
  );
}
