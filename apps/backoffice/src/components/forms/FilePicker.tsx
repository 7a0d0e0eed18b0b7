import { Input } from '@mantine/core';
import { useId, type ReactNode } from 'react';
import classes from './forms.module.css';

interface Props {
  label: string;
  description: string;
  accept: string;
  value?: File | null;
  error?: ReactNode;
  onChange: (file: File | null) => void;
}

/** The browser's own file input, spread unseen over a plate, so that a file can be dropped on it. */
export function FilePicker({
  accept,
  value,
  onChange,
  label,
  description,
  error,
}: Props): ReactNode {
  const id = useId();
  return (
    <Input.Wrapper id={id} label={label} description={description} error={error}>
      <div className={classes.dropZone}>
        <input
          id={id}
          type="file"
          accept={accept}
          aria-describedby={`${id}-${error ? 'error' : 'description'}`}
          data-autofocus
          onChange={({ currentTarget }) => {
            onChange(currentTarget.files?.[0] ?? null);
            // Otherwise the same file, once corrected, could not be chosen again.
            currentTarget.value = '';
          }}
        />
        <span aria-live="polite">{value?.name ?? 'Drop a file here, or click to choose one'}</span>
      </div>
    </Input.Wrapper>
  );
}
