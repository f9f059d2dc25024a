import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {typography, type TextVariant} from '../../stylesheets/tokens';
import {useFontScale} from './useFontScale';

/** Centers an icon on the first line of the text beside it, at any text size. */
export function FirstLineSlot({
  variant,
  children,
}: {
  variant: TextVariant;
  children: ReactNode;
}): ReactElement {
  const height = typography[variant].lineHeight * useFontScale();
  return <View style={[styles.slot, {height}]}>{children}</View>;
}

const styles = StyleSheet.create({slot: {justifyContent: 'center'}});
