import { useNavigation } from "@react-navigation/native";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import UserRound from "lucide-react-native/icons/user-round";

import { Card } from "@/src/components/ui/Card";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ListRow } from "@/src/components/ui/ListRow";
import { useAccount, useIsLinked } from "@/src/hooks/useAccount";

import { SyncStatusRow } from "./SyncStatusRow";

export function AccountCard() {
  const navigation = useNavigation();
  const email = useAccount()?.email;
  const isLinked = useIsLinked();
  return (
    <Card isFlush>
      <ListRow
        title={isLinked ? "Signed in" : "Guest"}
        subtitle={isLinked ? (email ?? undefined) : "Your practice is on this phone only"}
        leading={<IconBadge icon={UserRound} />}
      />
      {isLinked ? (
        <SyncStatusRow />
      ) : (
        <ListRow
          title="Link an account"
          titleColor="accent"
          subtitle="Back it up and use it on any phone"
          leading={<IconBadge icon={CloudUpload} />}
          onPress={() => navigation.navigate("LinkAccount")}
        />
      )}
    </Card>
  );
}
