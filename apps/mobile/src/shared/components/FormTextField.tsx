import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'value' | 'error'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Shown in place of a shared schema's wording, but not of an error of type `server`. */
  invalidText?: string;
}

export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  invalidText,
  ...props
}: Props<Values, Parsed>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value ?? ''}
          error={
            error && (error.type === 'server' ? error.message : (invalidText ?? error.message))
          }
          onChangeText={(text) => {
            field.onChange(text);
            props.onChangeText?.(text);
          }}
          onBlur={(event) => {
            field.onBlur();
            props.onBlur?.(event);
          }}
        />
      )}
    />
  );
}
