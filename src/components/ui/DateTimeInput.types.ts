export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, where the user is. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** The name that a screen reader says. */
  label: string;
  placeholder: string;
}
