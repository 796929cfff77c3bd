import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { StatusView } from "@/src/components/ui/StatusView";
import type { EmptyReason } from "@/src/hooks/useCatalogue";
import { spacing } from "@/src/theme/tokens";

import { EMPTY_CATALOGUE_CONTENT } from "./emptyCatalogueContent";

type Props = { emptyReason: EmptyReason; onRetry: () => void };

export function EmptyCatalogueView({ emptyReason, onRetry }: Props) {
  if (emptyReason === "loading") {
    return (
      <View style={styles.skeletons}>
        <Skeleton height={50} />
        <Skeleton height={24} width="45%" />
        <Skeleton height={380} />
      </View>
    );
  }
  const { retryLabel, ...content } = EMPTY_CATALOGUE_CONTENT[emptyReason];
  return (
    <StatusView {...content}>
      {retryLabel && <Button label={retryLabel} icon={RotateCcw} onPress={onRetry} />}
    </StatusView>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.lg },
});
