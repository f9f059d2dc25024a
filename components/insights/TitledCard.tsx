import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {spacing} from '../../stylesheets/tokens';
import {Card} from '../generic/Card';
import {SectionLabel} from '../generic/SectionLabel';

interface TitledCardProps {
  title: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TitledCard({
  title,
  children,
  style,
}: TitledCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} style={[styles.card, style]}>
      <SectionLabel text={title} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.sm}});
