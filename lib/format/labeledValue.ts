/** One line of a description, which the screens and the email show alike. */
export interface LabeledValue {
  label: string;
  value: string;
}
