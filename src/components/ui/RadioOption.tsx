import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { Option } from "./option";
import { Touchable } from "./Touchable";

type Props<Value> = {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The touch target of one option. Put it in a view with the `radiogroup` role. */
export function RadioOption<Value>({ option, isSelected, onSelect, ...props }: Props<Value>) {
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      aria-label={option.spokenLabel}
      onPress={() => onSelect(option.value)}
    />
  );
}
