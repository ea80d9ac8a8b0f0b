import { SEARCH_LENGTH } from "@dawnwatch/shared/limits";
import type { ReactNode } from "react";
import { TextField } from "@/components/ui/text-field";

export interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(text: string): void;
  onSubmit(): void;
}

export function SearchField({ onChange, onSubmit, ...field }: SearchFieldProps): ReactNode {
  return (
    <TextField
      {...field}
      label="Search"
      hideLabel
      role="searchbox"
      inputMode="search"
      enterKeyHint="search"
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={SEARCH_LENGTH.max}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
