import type {ReactElement} from 'react';

import {Screen} from '../generic/Screen';
import type {ScreenProps} from '../routes';
import {SessionGone} from '../session/SessionGone';
import {useSession} from '../session/useSession';
import {CardComposer} from './CardComposer';

export function ShareCardScreen({
  route,
}: ScreenProps<'ShareCard'>): ReactElement {
  const detail = useSession(route.params.sessionId);
  if (detail === undefined) {
    return <Screen>{null}</Screen>;
  }
  return detail === null ? <SessionGone /> : <CardComposer detail={detail} />;
}
