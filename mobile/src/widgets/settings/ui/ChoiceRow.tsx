import { type ReactNode, useState } from "react";

import { type IconName, ListRow, RadioRow, RowGroup, Sheet, useRunSave } from "@/shared/ui";

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  options: { value: Value; title: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows a setting's value and opens its options in a sheet. */
export function ChoiceRow<Value>({ title, icon, options, value, onChange }: ChoiceRowProps<Value>): ReactNode {
  const runSave = useRunSave();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(nextValue: Value): void {
    if (runSave(() => onChange(nextValue))) setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {options.map(option => (
              <RadioRow
                key={option.title}
                title={option.title}
                detail={option.detail}
                isSelected={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
