import type { ReactElement, ReactNode } from 'react';

import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Row } from './Stack';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
  /** Stands beside the radio button. */
  price?: string;
  icon?: IconName;
  left?: ReactNode;
  disabled?: boolean;
}

interface Props<Value> {
  /** The group's name, for screen readers. */
  label: string;
  choices: Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceList<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Box rows role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const checked = choice.value === value;
        return (
          <ListRow
            key={choice.value}
            role="radio"
            aria-checked={checked}
            title={choice.label}
            subtitle={choice.hint}
            icon={choice.icon}
            left={choice.left}
            disabled={choice.disabled}
            right={
              <Row>
                {choice.price !== undefined && <Text>{choice.price}</Text>}
                <Icon
                  name={checked ? 'radio-button-on' : 'radio-button-off'}
                  tone={checked ? 'tint' : 'muted'}
                />
              </Row>
            }
            onPress={() => onChange(choice.value)}
          />
        );
      })}
    </Box>
  );
}
