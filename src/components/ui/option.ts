export type Option<Value> = {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
};

/** Props of a control that selects one of several options. */
export type SelectProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};
