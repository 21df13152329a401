import { useState } from 'react';
import { ListRow, SelectSheet } from '../../ui/index.js';

/** A row that shows the selected one of `options`, and opens them in a sheet. */
export function OptionRow({ icon, tone, title, ...selectProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selectProps.options.find(({ value }) => value === selectProps.value);
  return (
    <>
      <ListRow icon={icon} tone={tone} title={title} subtitle={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <SelectSheet visible={isOpen} title={title} {...selectProps} onClose={() => setIsOpen(false)} />
    </>
  );
}
