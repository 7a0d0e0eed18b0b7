import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { useKey } from '../../hooks/useKey';
import { KeyHint } from './KeyHint';

export const TYPING_PAUSE_MS = 250;

interface Props {
  label: string;
  defaultValue: string;
  maxLength: number;
  onSearch: (text: string) => void;
}

export function SearchInput({ label, onSearch, ...input }: Props): ReactNode {
  const field = useRef<HTMLInputElement>(null);
  const search = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);
  useKey('/', () => field.current?.select());
  return (
    <TextInput
      ref={field}
      type="search"
      w={320}
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} />}
      rightSection={<KeyHint>/</KeyHint>}
      onChange={({ currentTarget }) => search(currentTarget.value.trim())}
      {...input}
    />
  );
}
