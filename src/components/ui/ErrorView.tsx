import CircleAlert from "lucide-react-native/icons/circle-alert";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { Button } from "./Button";
import { StatusView } from "./StatusView";

type Props = { title: string; message?: string; onRetry: () => void };

export function ErrorView({ title, message = "Your practice history is safe.", onRetry }: Props) {
  return (
    <StatusView icon={CircleAlert} title={title} message={message}>
      <Button label="Try again" icon={RotateCcw} onPress={onRetry} />
    </StatusView>
  );
}
