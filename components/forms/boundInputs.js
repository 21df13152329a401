import { useContext, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { focusFirstControl } from '../ui/focus.js';
import {
  ChipGroup,
  DateInput,
  NumberInput,
  SegmentedControl,
  Select,
  Stepper,
  SwitchRow,
  TextField,
  useIsDesktop,
} from '../ui/index.js';
import { ScrollToViewContext } from '../ui/ScrollArea.js';
import { MountedInputsContext } from './Form.js';

/** Binds an `Input` that takes `value`, `onChange` and `error` to the enclosing Form, by its `name` prop. */
export function bindInput(Input) {
  return function BoundInput({ name, onChange, error, style, ...inputProps }) {
    const { field, fieldState } = useController({ name });
    const mountedInputs = useContext(MountedInputsContext);
    const scrollToView = useContext(ScrollToViewContext);
    const isDesktop = useIsDesktop();
    const viewRef = useRef(null);

    useEffect(() => {
      mountedInputs.set(name, () => {
        scrollToView?.(viewRef.current);
        if (isDesktop) focusFirstControl(viewRef.current);
      });
      return () => {
        mountedInputs.delete(name);
      };
    }, [isDesktop, mountedInputs, name, scrollToView]);

    function handleChange(value) {
      field.onChange(value);
      onChange?.(value);
    }

    return (
      <View ref={viewRef} collapsable={false} style={style}>
        <Input
          {...inputProps}
          value={field.value}
          onChange={handleChange}
          error={fieldState.error?.message ?? fieldState.error?.root?.message ?? error}
        />
      </View>
    );
  };
}

export const FormChipGroup = bindInput(ChipGroup);
export const FormDateInput = bindInput(DateInput);
export const FormNumberInput = bindInput(NumberInput);
export const FormSegmentedControl = bindInput(SegmentedControl);
export const FormSelect = bindInput(Select);
export const FormStepper = bindInput(Stepper);
export const FormSwitchRow = bindInput(SwitchRow);
export const FormTextField = bindInput(TextField);
