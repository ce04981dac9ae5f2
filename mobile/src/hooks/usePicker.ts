import { useState } from 'react';
import { Keyboard } from 'react-native';

interface Picker<Value> {
  isOpen: boolean;
  open: () => void;
  handlers: { onSelect: (value: Value) => void; onCancel: () => void };
}

/** The open state of a picker that a row opens, and that closes on a selection. */
export function usePicker<Value>(onChange: (value: Value) => void): Picker<Value> {
  const [isOpen, setIsOpen] = useState(false);

  return {
    isOpen,
    open: () => {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    handlers: {
      onSelect: (value) => {
        setIsOpen(false);
        onChange(value);
      },
      onCancel: () => setIsOpen(false),
    },
  };
}
