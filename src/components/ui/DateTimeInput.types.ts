import type { Ref } from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, in the user's time zone. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** The name that a screen reader says. */
  label: string;
  placeholder: string;
  /** Set only in a browser, where a form may need to focus a mistyped date. */
  ref?: Ref<{ focus: () => void }>;
}
