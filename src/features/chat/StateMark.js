import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon.js';
import { Inline } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { size } from '../../theme/tokens.js';

const MARKS = {
  unread: { tone: 'accent' },
  queued: { tone: 'muted', icon: 'time-outline' },
  sent: { tone: 'muted', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function StateMark({ state }) {
  const { t } = useTranslation('chat');
  const { tone, icon } = MARKS[state];
  return (
    <Inline gap="xs">
      {icon && <Icon name={icon} tone={tone} size={size.iconSmall} />}
      <Text variant="label" tone={tone}>
        {t(`states.${state}`)}
      </Text>
    </Inline>
  );
}
