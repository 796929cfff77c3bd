import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { Text } from "@/src/components/ui/Text";
import { useBillingPackages, useBillingRequest } from "@/src/hooks/useBilling";
import { useIsOnline } from "@/src/hooks/useConnectivity";
import { spacing } from "@/src/theme/tokens";

import { NoStoreCard } from "./NoStoreCard";
import { PackageOptions } from "./PackageOptions";
import { PaywallLinks } from "./PaywallLinks";
import { PaywallNotice } from "./PaywallNotice";

type Props = { onUnlocked: () => void; request: ReturnType<typeof useBillingRequest> };

export function PaywallOffer({ request, onUnlocked }: Props) {
  const packages = useBillingPackages();
  const isOnline = useIsOnline();
  const [chosenProductId, setChosenProductId] = useState<string>();
  const productId = chosenProductId ?? packages.data?.[0]?.productId;
  const pendingAction = request.isPending ? request.variables.action : null;

  const sendBillingRequest: typeof request.mutate = (variables) =>
    request.mutate(variables, { onSuccess: ({ active }) => active && onUnlocked() });

  return (
    <>
      {packages.isPending && <Skeleton height={148} />}
      {packages.isError && (
        <Banner
          variant="error"
          message="Couldn't load the plans."
          action={{ label: "Try again", onPress: () => void packages.refetch() }}
        />
      )}
      {packages.data?.length === 0 && <NoStoreCard />}
      {packages.data && productId && (
        <PackageOptions
          packages={packages.data}
          selectedProductId={productId}
          disabled={request.isPending}
          onSelect={setChosenProductId}
        />
      )}
      <View style={styles.actions}>
        <PaywallNotice request={request} />
        {productId && (
          <Button
            label="Start Premium"
            isLoading={pendingAction === "purchase"}
            disabled={!isOnline || pendingAction === "restore"}
            onPress={() => sendBillingRequest({ action: "purchase", productId })}
          />
        )}
        <View>
          {productId && (
            <Text variant="small" color="textMuted" align="center">
              Renews until you cancel. Cancel at any time.
            </Text>
          )}
          <PaywallLinks
            isBusy={request.isPending || !isOnline}
            isRestoring={pendingAction === "restore"}
            onRestore={() => sendBillingRequest({ action: "restore" })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.md },
});
