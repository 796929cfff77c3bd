import type { LocalDate } from "@/src/domain/records";

export type DatePickerProps = {
  /** Read by screen readers. */
  label: string;
  value: LocalDate;
  minimumDate: LocalDate;
  maximumDate: LocalDate;
  onChange: (date: LocalDate) => void;
};
