import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { TYPOGRAPHY } from '@/theme';

import { type AppTextProps, ControlText } from './AppText';

const DAY_PERIOD_PATTERN = /(\u00a0[A-Z]+)/;
const DAY_PERIOD_SCALE = 0.55;

/** A large time or range that sets AM and PM smaller than the digits. */
export function TimeText({
  children,
  variant = 'time',
  ...textProps
}: AppTextProps & { children: string }): ReactElement {
  const dayPeriodStyle = { fontSize: TYPOGRAPHY[variant].fontSize * DAY_PERIOD_SCALE };

  return (
    <ControlText variant={variant} adjustsFontSizeToFit {...textProps}>
      {children.split(DAY_PERIOD_PATTERN).map((part, index) =>
        DAY_PERIOD_PATTERN.test(part) ? (
          <Text key={index} style={dayPeriodStyle}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </ControlText>
  );
}
