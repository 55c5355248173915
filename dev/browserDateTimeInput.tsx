import { useState } from 'react';

import { INPUT_DATE_RANGE } from '@/constants/limits';
import type { DateTimeInputProps } from '@/services/types';

import type { PreviewOptions } from './previewOptions';

const DATE_BOUNDS = { min: INPUT_DATE_RANGE.startDate, max: INPUT_DATE_RANGE.endDate };

export function createDateTimeInput(options: PreviewOptions) {
  /** Like the native picker, reports only complete values. Partial input reverts on blur. */
  return function BrowserDateTimeInput({
    mode,
    label,
    value,
    onChange,
    textStyle,
  }: DateTimeInputProps) {
    const [draft, setDraft] = useState<string>();
    if (options.fault === 'render')
      throw new Error(`Simulated render failure (fault=${options.fault})`);
    return (
      <input
        type={mode}
        aria-label={label}
        required
        {...(mode === 'date' && DATE_BOUNDS)}
        value={draft ?? value}
        onChange={({ target }) => {
          setDraft(target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onBlur={() => setDraft(undefined)}
        style={{
          ...textStyle,
          flex: 1,
          minWidth: 0,
          height: 48,
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          colorScheme: 'light dark',
        }}
      />
    );
  };
}
