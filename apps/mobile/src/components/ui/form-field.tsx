import type { ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./text-field";

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A text field of a form. `error` is the server's word, shown when the form itself has none. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const change = (text: string): void => {
    onChange(text);
    onChangeText?.(text);
  };
  return (
    <TextField
      {...props}
      value={value}
      onChangeText={change}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}
