import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { StatusView } from "@/src/components/ui/StatusView";
import type { CatalogueGap } from "@/src/hooks/useCatalogue";
import { spacing } from "@/src/theme/tokens";

import { CATALOGUE_GAPS } from "./catalogueGaps";

type Props = { gap: CatalogueGap; onRetry: () => void };

export function CatalogueGapView({ gap, onRetry }: Props) {
  if (gap === "loading") {
    return (
      <View style={styles.skeletons}>
        <Skeleton height={50} />
        <Skeleton height={24} width="45%" />
        <Skeleton height={380} />
      </View>
    );
  }
  const { retryLabel, ...content } = CATALOGUE_GAPS[gap];
  return (
    <StatusView {...content}>
      {retryLabel && <Button label={retryLabel} icon={RotateCcw} onPress={onRetry} />}
    </StatusView>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.lg },
});
