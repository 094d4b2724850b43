import type { Ref } from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, where the user is. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** The name that a screen reader says. */
  label: string;
  placeholder: string;
  /** Set in a browser only, where a date can be typed wrongly and so need the focus. */
  ref?: Ref<{ focus: () => void }>;
}
