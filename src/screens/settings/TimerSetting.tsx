import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import type { Settings } from '../../engine/model';
import { useTheme } from '../../styles/theme';

type TimerMode = Settings['timers'];

const OPTIONS: { mode: TimerMode; icon: IconName; title: string; subtitle: string }[] = [
  { mode: 'standard', icon: 'timer', title: 'Standard', subtitle: 'The usual time to answer' },
  { mode: 'relaxed', icon: 'hourglass', title: 'Relaxed', subtitle: 'Twice as long to answer' },
  { mode: 'off', icon: 'infinite', title: 'Off', subtitle: 'No time limit at all' },
];

interface TimerSettingProps {
  value: TimerMode;
  onChange(value: TimerMode): void;
}

export function TimerSetting({ value, onChange }: TimerSettingProps): ReactNode {
  const theme = useTheme();
  return (
    <Section title="Timers" caption="For the few games that race the clock.">
      <View role="radiogroup" aria-label="Timers">
        {OPTIONS.map(({ mode, ...rowProps }) => {
          const isSelected = mode === value;
          const color = isSelected ? theme.primaryText : theme.mutedText;
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              label={`${rowProps.title}, ${rowProps.subtitle}`}
              soundEffect={null}
              onPress={() => onChange(mode)}
            >
              <ListRow
                {...rowProps}
                color={color}
                accessory={<Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} color={color} />}
              />
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}
