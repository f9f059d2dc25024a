import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';

import {IconText} from './IconText';

export function InlineError({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <IconText role="alert" icon={CircleAlert} text={message} color="danger" />
  ) : null;
}
