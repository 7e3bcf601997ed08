import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { formatTime } from '@/utils/dates';
import { Button } from '../ui/Button';
import { Section } from '../ui/SectionLabel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import type { FieldLabelProps } from './Field';
import { OptionGrid } from './OptionGrid';
import { PickerField, type PickerControls } from './PickerField';

const DEFAULT_TIME = '09:00';
const HOUR_OPTIONS = Array.from({ length: 12 }, (_, hour) => ({
  value: hour,
  label: String(hour || 12),
}));
const MINUTE_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index * 5,
  label: `:${padNumber(index * 5)}`,
}));
const PERIOD_OPTIONS = [
  { value: 0, label: 'am' },
  { value: 12, label: 'pm' },
];

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function formatTimeOfDay(time: string): string {
  return formatTime(`2000-01-01T${time}`);
}

function TimeSheet({
  title,
  value,
  onSelect,
  onClose,
}: PickerControls<string> & { title: string }): ReactNode {
  const [initialHour = 0, initialMinute = 0] = (value || DEFAULT_TIME).split(':').map(Number);
  const [hour, setHour] = useState(initialHour % 12);
  const [periodOffset, setPeriodOffset] = useState(initialHour < 12 ? 0 : 12);
  const [minute, setMinute] = useState(initialMinute);
  const time = `${padNumber(hour + periodOffset)}:${padNumber(minute)}`;

  return (
    <Sheet
      title={title}
      isOpen
      onClose={onClose}
      footer={<Button label={`Use ${formatTimeOfDay(time)}`} onPress={() => onSelect(time)} />}
    >
      <Section
        title="Hour"
        accessory={
          <SegmentedControl
            isInline
            options={PERIOD_OPTIONS}
            value={periodOffset}
            onChange={setPeriodOffset}
          />
        }
      >
        <OptionGrid columnCount={6} options={HOUR_OPTIONS} value={hour} onChange={setHour} />
      </Section>
      <Section title="Minutes">
        <OptionGrid columnCount={6} options={MINUTE_OPTIONS} value={minute} onChange={setMinute} />
      </Section>
    </Sheet>
  );
}

/** Edits a 24-hour time of day, `06:30`, or an empty string. */
export function TimeField(props: FieldLabelProps & { name: string }): ReactNode {
  return (
    <PickerField<string>
      {...props}
      icon={Clock}
      placeholder="Choose"
      formatValue={(time) => time && formatTimeOfDay(time)}
      renderPicker={(controls) => <TimeSheet {...controls} title={props.label} />}
    />
  );
}
