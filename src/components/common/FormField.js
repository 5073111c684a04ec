import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Binds a field component (`value`, `onChange`, `error`) to a react-hook-form `control`. */
export function FormField({ control, name, component: Component = TextField, ...props }) {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });
  const focusProps = Component === TextField && { onBlur, ref };
  return (
    <Component
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...focusProps}
      {...props}
    />
  );
}
