import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from './Card';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  title: string;
  options: { label: string; value: Value }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

interface OptionSheetProps<Value> extends Choice<Value> {
  body: string;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  body,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} body={body} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map(({ label, value }) => (
            <ListRow
              key={label}
              role="radio"
              label={label}
              isChecked={value === selectedValue}
              trailing={
                <SelectionMark
                  shape="radio"
                  isSelected={value === selectedValue}
                />
              }
              onPress={() => {
                onSelect(value);
                onClose();
              }}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
